/** In the page: the boxes of all that is painted over the map or beside it. */
function findCovers() {
  const map = document.querySelector('[data-testid=map]');
  const isCover = (element) =>
    !element.contains(map) &&
    !map.contains(element) &&
    !element.closest('[aria-hidden=true]') &&
    getComputedStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)';
  return [...document.body.querySelectorAll('*')]
    .filter(isCover)
    .map((element) => element.getBoundingClientRect().toJSON());
}

const holds = ({ left, top, right, bottom }, { x, y }) =>
  x >= left && x < right && y >= top && y < bottom;

/** Tells which pixels show the map. A round button counts as covering its whole square. */
export async function measureMap(page) {
  const covers = await page.evaluate(findCovers);
  const { width, height } = page.viewportSize();
  const screen = { left: 0, top: 0, right: width, bottom: height };
  const isFree = (pixel) => holds(screen, pixel) && !covers.some((box) => holds(box, pixel));
  let free = 0;
  for (let y = 1; y < height; y += 2) for (let x = 1; x < width; x += 2) free += +isFree({ x, y });
  return { isFree, freePercent: (400 * free) / (width * height) };
}

/** In the page: the words that are broken across lines. */
export function findBrokenWords() {
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const broken = [];
  while (walker.nextNode())
    for (const { 0: word, index } of walker.currentNode.textContent.matchAll(/\p{L}+/gu)) {
      const range = document.createRange();
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
    }
  return broken;
}
