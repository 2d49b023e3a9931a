import type { AccountTables } from '../account/tables';
import type { CatalogTables } from '../catalog/tables';
import type { RequestTables } from '../requests/tables';
import type { ShareTables } from '../shares/tables';
import type { SyncTables } from '../sync/tables';

/** One line for each feature that has tables. */
// prettier-ignore
export type Tables =
  & ShareTables
  & AccountTables
  & CatalogTables
  & RequestTables
  & SyncTables;
