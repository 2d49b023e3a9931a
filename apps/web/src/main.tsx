import { createClient } from '@pace/client/client';
import { App } from '@pace/ui/App';
import { createRoot } from 'react-dom/client';
import { keepSiteOffline } from './offlineCopy';
import { pageSettled } from './pageSettled';
import { createBrowserPlatform } from './platform';

const settled = pageSettled();
const platform = createBrowserPlatform(settled);

createRoot(document.getElementById('root')!).render(<App client={createClient(platform)} />);

void settled.then(() => keepSiteOffline(platform.network));
