import type { AccountTables } from '../account/tables';
import type { CatalogTables } from '../catalog/tables';
import type { RequestTables } from '../requests/tables';
import type { ShareTables } from '../shares/tables';
import type { SyncTables } from '../sync/tables';

export type Tables = AccountTables & CatalogTables & RequestTables & ShareTables & SyncTables;
