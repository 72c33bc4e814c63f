/** SVG paths of the reading lamp in a 96 by 96 view box. The app icon is drawn from them too. */
export const LAMP_SHAPE = {
  shade: "M21 42a27 25 0 0 1 54 0a3 3 0 0 1-3 3H24a3 3 0 0 1-3-3ZM44 15a4 4 0 0 1 8 0v3h-8Z",
  stand: "M46 45h4v32h-4ZM33 83a7 7 0 0 1 7-7h16a7 7 0 0 1 7 7a1 1 0 0 1-1 1H34a1 1 0 0 1-1-1Z",
  chain: "M62.3 45h1.4v12h-1.4ZM63 56a2.5 2.5 0 1 1 0 5a2.5 2.5 0 0 1 0-5Z",
  beam: "M24 45h48l20 39H4Z",
};
