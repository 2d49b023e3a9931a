// Written by `npm run catalog -- bundle`. Do not edit.
import type { BundledCatalog } from '@pace/core/catalog/types';

export const bundledCatalog: BundledCatalog;
