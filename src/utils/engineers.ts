// In these functions, `engineers` is sorted by load, the lowest first.
import type { Schemas } from '../types/api';

type Engineer = Schemas['Engineer'];

// Experience with the asset outweighs this many additional open tickets.
const MAX_EXTRA_TICKET_COUNT = 1;
// A truncated shortlist gives its last row to the search.
const MAX_SHORTLIST_ROW_COUNT = 4;

export function suggestEngineer(engineers: Engineer[]): Engineer | undefined {
  const maxTicketCount = (engineers[0]?.openTicketCount ?? 0) + MAX_EXTRA_TICKET_COUNT;
  const experiencedEngineer = engineers.find(
    ({ hasRepairedAsset, openTicketCount }) =>
      hasRepairedAsset && openTicketCount <= maxTicketCount,
  );
  return experiencedEngineer ?? engineers[0];
}

/**
 * All of a small team. Of a large one, the suggested engineer and the least loaded others, after
 * `selectedEngineer` if that is someone else.
 */
export function buildShortlist(
  engineers: Engineer[],
  selectedEngineer: Engineer | null | undefined,
): Engineer[] {
  const suggestedEngineer = suggestEngineer(engineers);
  const maxLength =
    engineers.length > MAX_SHORTLIST_ROW_COUNT ? MAX_SHORTLIST_ROW_COUNT - 1 : Infinity;
  const shortlist = [...engineers]
    .sort(
      (first, second) => Number(second === suggestedEngineer) - Number(first === suggestedEngineer),
    )
    .slice(0, maxLength);
  if (!selectedEngineer || shortlist.some(({ id }) => id === selectedEngineer.id)) return shortlist;
  return [selectedEngineer, ...shortlist].slice(0, maxLength);
}
