import type { ReactNode } from 'react';

import { Text } from './Text';

const WORD_JOINER = '\u2060';
// The first word starts a line, so only a later one can be split.
const HYPHEN_IN_LATER_CODE = /(?<=\s\S+)-(?=\d)/g;

/** A line of details, which never wraps inside a code such as "EQ-02333". */
export function DetailText({ text }: { text: string }): ReactNode {
  const joinedText = text.replace(HYPHEN_IN_LATER_CODE, `-${WORD_JOINER}`);
  return (
    <Text variant="caption" aria-label={joinedText === text ? undefined : text}>
      {joinedText}
    </Text>
  );
}
