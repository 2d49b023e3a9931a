import type { RunnerResult, Station, YearResults } from '@pace/core/catalog/types';
import type { CourseFacts } from './courseFacts';

export interface CourseStation extends Omit<Station, 'id'> {
  /** Other spellings that timers use. */
  aliases: string[];
}

/** What `course.json` and `stations.csv` say. */
export interface CourseDefinition {
  slug: string;
  facts: CourseFacts;
  stations: CourseStation[];
}

export interface CourseFolder extends CourseDefinition {
  /** Oldest first. Times are as published, impossible ones included. */
  results: YearResults[];
  /** What the maintainer should know. Each starts with its file's name. */
  remarks: string[];
}

export type Gender = 'F' | 'M' | 'X';

export interface Runner extends RunnerResult {
  gender: Gender | null;
}

export interface ResultsFile {
  /** In the file's order, without those who never started. */
  runners: Runner[];
  remarks: string[];
}
