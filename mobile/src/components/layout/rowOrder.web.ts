/** Marks a row of a FlashList, whose recycled cells lie in the document in no order. */
export const ORDERED_ROW = { dataSet: { row: '' } };

function sortCells(list: Element): void {
  const top = (cell: Element): number => parseFloat((cell as HTMLElement).style.top);
  const cells = Array.from(list.children).sort((a, b) => top(a) - top(b));
  if (cells.every((cell, index) => cell === list.children[index])) return;
  // Moving the focused cell would drop its focus, so the others move around it.
  const pivot = cells.find((cell) => cell.contains(document.activeElement)) ?? cells[0];
  if (!pivot) return;
  const at = cells.indexOf(pivot);
  pivot.before(...cells.slice(0, at));
  pivot.after(...cells.slice(at + 1));
}

// Just before Tab moves the focus, so that scrolling pays nothing for it.
document.addEventListener(
  'keydown',
  ({ key }) => {
    if (key !== 'Tab') return;
    document.querySelectorAll('div:has(> div > [data-row])').forEach(sortCells);
  },
  { capture: true },
);
