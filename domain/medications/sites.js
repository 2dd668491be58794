const bothSides = (...parts) => parts.flatMap((part) => [`left${part}`, `right${part}`]);

/** The places on the body that the dose form offers, for each `siteKind` of an order. */
export const SITES_BY_KIND = {
  injection: [...bothSides('Abdomen', 'Arm', 'Thigh', 'Hip'), 'otherSite'],
  patch: [...bothSides('Chest', 'Arm', 'UpperBack', 'LowerBack', 'Abdomen', 'Hip'), 'otherSite'],
};

export const SITE_KINDS = Object.keys(SITES_BY_KIND);

export const SITES = [...new Set(Object.values(SITES_BY_KIND).flat())];
