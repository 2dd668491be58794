import groupBy from 'lodash/groupBy.js';

const isMatch = (entry) =>
  typeof entry?.resource?.resourceType === 'string' &&
  entry.resource.resourceType !== 'OperationOutcome' &&
  entry.search?.mode !== 'include';

/** What a Bundle says of its place among the pages of a search. */
export function pageOf({ link, total, entry }) {
  const links = Array.isArray(link) ? link : [];
  const urlOf = (...relations) => links.find((one) => relations.includes(one?.relation))?.url;

  return {
    self: urlOf('self'),
    next: urlOf('next'),
    previous: urlOf('previous', 'prev'),
    total: Number.isInteger(total) ? total : 0,
    matches: (entry ?? []).filter(isMatch).map(({ resource }) => resource),
  };
}

/**
 * The set of those `pages` whose search has a page that is not among them. A server may spell one page's address in two
 * ways, so the search's total decides where it is more than a page holds. Some servers give only the page's own count.
 */
export function incompletePages(pages) {
  const selves = new Set(pages.map(({ self }) => self));
  const nexts = new Set(pages.flatMap(({ next }) => next ?? []));
  const lacksNeighbour = ({ self, next, previous }) => (next && !selves.has(next)) || (previous && !nexts.has(self));
  const totalOf = ({ total, matches }) => (total > matches.length ? total : null);
  const searches = groupBy(
    pages.filter((page) => page.next || page.previous || totalOf(page)),
    (page) => `${page.matches[0]?.resourceType} ${totalOf(page)}`,
  );

  function isIncomplete(search) {
    const found = new Set(search.flatMap(({ matches }) => matches.map((resource) => resource.id ?? resource)));

    if (found.size >= (totalOf(search[0]) ?? Infinity)) return false;

    return search.some((page) => lacksNeighbour(page) || !(page.next || page.previous));
  }

  return new Set(Object.values(searches).filter(isIncomplete).flat());
}
