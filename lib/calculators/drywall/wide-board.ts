import { wallCourses } from './boards';
import type { Job } from './fields';
import { wallsOf } from './room';

/** Whether 54" board covers some wall in fewer courses than 48" board does. */
export function wideBoardSavesSeam(job: Job): boolean {
  if (job.sheet === '54x12') return false;
  const heights =
    job.mode === 'perimeter'
      ? [job.height.valueOf()]
      : wallsOf(job).map(({ left, middle, right }) => Math.max(...[left, middle, right].map(Number)));
  return heights.some((height) => wallCourses(height, '54x12') < wallCourses(height, job.sheet));
}
