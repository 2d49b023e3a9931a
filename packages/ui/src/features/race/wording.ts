import type { Recorder } from '@pace/core/plan/types';
import type { Tone } from '../../theme/tokens';

export function deltaTone(deltaMin: number): Tone {
  if (deltaMin === 0) return 'text';
  return deltaMin < 0 ? 'good' : 'caution';
}

export function recorderName(recorder: Recorder): string {
  return recorder.role === 'runner' ? 'the runner' : recorder.name;
}
