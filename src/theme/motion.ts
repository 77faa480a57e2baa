/** How long a chart takes to draw itself. */
export const REVEAL_MS = 550;
