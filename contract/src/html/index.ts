/** Markup that is safe to put into a page. Only `html` and `trustedHtml` make it. */
export interface Html {
  readonly markup: string;
}

type Piece = Html | string | number | false | null | undefined | readonly Piece[];

function render(piece: Piece): string {
  if (piece === false || piece === null || piece === undefined) return '';
  if (typeof piece !== 'object') {
    return String(piece).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'markup' in piece ? piece.markup : piece.map(render).join('');
}

/** A template whose values stay text, whatever users typed. */
export function html(literals: TemplateStringsArray, ...pieces: Piece[]): Html {
  return { markup: literals.map((literal, index) => literal + render(pieces[index])).join('') };
}

/** For the project's own styles and drawings; never for what users typed. */
export function trustedHtml(markup: string): Html {
  return { markup };
}
