import { useFocusEffect } from '@react-navigation/native';
import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

export const ENTER_ALWAYS_SUBMITS: boolean = true;

const CHOICES = 'div:is([role=radio], [role=checkbox], [role=switch], [role=tab])';
const TAB_STOPS = ':is([tabindex="0"], a[href], input, textarea, video):not(:disabled)';
const ARROWS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function tabStopsIn(area: Element): HTMLElement[] {
  return Array.from(area.querySelectorAll<HTMLElement>(TAB_STOPS)).filter(
    (each) => each.offsetParent,
  );
}

/** Where a key leads that react-native-web leaves unanswered. */
function destination({ key, shiftKey }: KeyboardEvent, from: HTMLElement): HTMLElement | undefined {
  const step = ARROWS[key];
  const group = from.closest('[role=radiogroup], [role=tablist]');
  if (step && group) {
    const choices = tabStopsIn(group);
    // Only the focus moves, since choosing often opens the next step.
    return choices.at((choices.indexOf(from) + step) % choices.length);
  }
  const dialog = from.closest('[role=dialog]');
  if (key !== 'Tab' || !dialog) return undefined;
  const stops = shiftKey ? tabStopsIn(dialog).reverse() : tabStopsIn(dialog);
  return from === stops.at(-1) || !stops.includes(from) ? stops[0] : undefined;
}

function onKeyDown(event: KeyboardEvent): void {
  const { target } = event;
  if (!(target instanceof HTMLElement) || event.altKey || event.metaKey || event.ctrlKey) return;
  if (event.key === ' ' && target.matches(CHOICES)) {
    event.preventDefault();
    if (!event.repeat) target.click();
    return;
  }
  const next = destination(event, target);
  if (!next) return;
  event.preventDefault();
  next.focus();
}

/** Space chooses, the arrows move among choices, and Tab goes round inside a dialog. */
export function useControlKeys(): void {
  useEffect(() => {
    document.addEventListener('keydown', onKeyDown);
    return () => document.removeEventListener('keydown', onKeyDown);
  }, []);
}

/** A page that opens takes the focus at its heading. One returned to has it where it was left. */
export function usePageFocus(page: RefObject<View | null>): void {
  const lastFocused = useRef<HTMLElement>(null);
  useFocusEffect(
    useCallback(() => {
      const area = page.current as unknown as HTMLElement | null;
      if (!area) return undefined;
      const remember = ({ target }: Event): void => {
        lastFocused.current = target as HTMLElement;
      };
      area.addEventListener('focusin', remember);
      // The page that is being left shows for one more frame.
      const frame = requestAnimationFrame(() => {
        const focused = document.activeElement as HTMLElement | null;
        if (focused?.offsetParent) return;
        const heading = area.querySelector('h1');
        if (heading) heading.tabIndex = -1;
        const target = lastFocused.current?.offsetParent ? lastFocused.current : heading;
        target?.focus({ preventScroll: true });
      });
      return () => {
        cancelAnimationFrame(frame);
        area.removeEventListener('focusin', remember);
      };
    }, [page]),
  );
}

/** A modal notes its opener only after a field inside it has taken the focus, so it is done here. */
export function useReturnFocus(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => queueMicrotask(() => opener?.focus({ preventScroll: true })), [opener]);
}
