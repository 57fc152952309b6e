import type { ReactNode } from 'react';

import { Text } from './Text';
import { useFontScale } from '../hooks/useFontScale';

const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';
// The first word starts a line, so only a later one can be split.
const HYPHEN_IN_LATER_CODE = /(?<=\s\S+)-(?=\d)/g;
// A longer detail may not fit on one line, and would then break inside a word.
const MAX_UNBROKEN_LENGTH = 16;

/** A line of details. It wraps after a "·", and not inside "Bay 12" or a code such as "EQ-02333". */
export function DetailText({ text }: { text: string }): ReactNode {
  const maxLength = MAX_UNBROKEN_LENGTH / useFontScale();
  const [firstDetail, ...laterDetails] = text.split(' · ');
  const unbrokenDetails = laterDetails.map((detail) =>
    detail.length <= maxLength ? detail.replaceAll(' ', NO_BREAK_SPACE) : detail,
  );
  const joinedText = [firstDetail, ...unbrokenDetails]
    .join(`${NO_BREAK_SPACE}· `)
    .replace(HYPHEN_IN_LATER_CODE, `-${WORD_JOINER}`);
  return (
    <Text variant="caption" aria-label={joinedText === text ? undefined : text}>
      {joinedText}
    </Text>
  );
}
