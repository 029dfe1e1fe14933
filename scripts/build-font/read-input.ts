import { strFromU8 } from 'fflate';
import path from 'node:path';

import type { Font } from '@/core/font/types';
import { identifyFile } from '@/core/formats/identify-file';
import { readFontFile, type InputFile } from '@/core/formats/read-file';
import { parseRecording } from '@/core/formats/recording/recording-schema';
import { replayRecording } from '@/core/formats/recording/replay-recording';
import type { ImportContext } from '@/core/formats/sources/open-source';
import { completeTask } from '@/core/runtime/task';

/** Reads an input recording, or any file that Open file accepts. */
export function readInput(file: InputFile, context: ImportContext): Font[] {
  const { createId, timestamp } = context;
  const fileType = identifyFile(file.bytes);
  const extension = path.extname(file.name).toLowerCase();
  if (fileType === 'unknown' && (extension === '.json' || /^\s*\{/.test(strFromU8(file.bytes)))) {
    return [replayRecording(parseRecording(strFromU8(file.bytes)), createId(), timestamp)];
  }
  return completeTask(readFontFile(file, context));
}
