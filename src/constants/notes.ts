export const WARNINGS = {
  noFittingGutter: 'Split this run or add downspouts',
  crowdedDownspouts:
    'Downspouts under 5 ft apart can’t be built. Check the roof area, or get a professional design.',
} as const;

export const NOTES = {
  copperFasteners: 'Use copper hangers and fasteners',
  vinylExpansion: 'Add an expansion joint every 40 ft',
  metalRoof: 'Hang with the back lower than the roof edge line; use a lower lip',
  slateRoof: 'Strap hangers below slate; do not nail through',
  longDrainage: 'More than 40 ft of gutter drains to one outlet; another downspout would help',
  closeDownspouts: 'Downspouts are under 10 ft apart; a larger size may need fewer',
  metalExpansion: 'A metal gutter over 50 ft needs room to expand',
  vinylInSnow: 'Vinyl turns brittle in snow and ice',
  cedarOnCopper: 'Run-off from cedar wears copper',
} as const;
