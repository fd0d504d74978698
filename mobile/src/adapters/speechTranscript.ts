const MIN_RESTART_PAUSE_MS = 1000;

/** Each final result ends a segment, and later results hold only the words after it. */
export function createTranscriptBuilder(): (text: string, isFinal: boolean) => string {
  const segments: string[] = [];
  let isSegmentOpen = false;
  let changedAt = 0;
  return (text, isFinal) => {
    const lastSegment = segments.at(-1) ?? '';
    // A final result that is delivered twice must not double the meal.
    const isRepeat = text === lastSegment && (isFinal || isSegmentOpen);
    if (text && !isRepeat) {
      // On iOS 16 and 17, on-device recognition can restart after a pause without a final result.
      const hasRestarted =
        Date.now() - changedAt >= MIN_RESTART_PAUSE_MS && text.length * 2 < lastSegment.length;
      if (isSegmentOpen && !hasRestarted) segments.pop();
      segments.push(text);
      isSegmentOpen = true;
      changedAt = Date.now();
    }
    if (isFinal) isSegmentOpen = false;
    return segments.join(' ');
  };
}
