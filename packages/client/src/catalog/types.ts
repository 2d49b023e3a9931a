import type { CatalogIndex, Course, FinisherRows } from '@pace/core/catalog/types';

/** The generated `catalog/` folder, loaded a course at a time. */
export interface BundledCatalog {
  loadIndex(): Promise<CatalogIndex>;
  loadCourse(slug: string): Promise<{ course: Course; rows: FinisherRows } | null>;
}
