import { box, DARK, GOLD, gleam, groove, line, oval, repeat, shape, solid, STEEL, WHITE, type Drawing } from './shapes';

/** Containers, each with room for a picture of what it holds. */
export const PACKAGES: Record<string, Drawing> = {
  bottle: (colour) => ({
    svg:
      solid(shape('M116 30h24v34c0 22 32 24 32 56v112q0 14-14 14H98q-14 0-14-14V120c0-32 32-34 32-56z', colour)) +
      solid(box(109, 6, 38, 32, 7, GOLD)) +
      box(81, 132, 94, 88, 3, WHITE) +
      gleam('M152 102q8 8 9 18'),
    label: [94, 142, 68],
  }),
  flask: (colour) => ({
    svg:
      solid(
        box(100, 8, 56, 44, 10, WHITE),
        shape('M100 48h56q30 6 30 70l-6 112q-1 16-18 16H94q-17 0-18-16l-6-112q0-64 30-70z', colour),
      ) +
      oval(128, 146, 43, 58, WHITE) +
      gleam('M160 66q9 10 11 28'),
    label: [95, 113, 66],
  }),
  pump: (colour) => ({
    svg:
      solid(
        line('M128 60V18M142 16H96l-12 10', 16, WHITE),
        box(104, 48, 48, 30, 7, WHITE),
        box(70, 72, 116, 178, 32, colour),
      ) +
      box(86, 118, 84, 98, 14, WHITE) +
      gleam('M156 88q12 3 15 16'),
    label: [94, 133, 68],
  }),
  spray: (colour) => ({
    svg:
      solid(line('M106 40q0 24-16 38', 11, DARK), box(58, 14, 22, 24, 5, DARK)) +
      solid(shape('M78 12h68q24 4 28 32h-24v22h-30V42H78z', WHITE)) +
      solid(shape('M120 72h30c0 40 34 52 34 96v62q0 16-16 16H96q-16 0-16-16v-62c0-44 40-50 40-96z', colour)) +
      box(94, 152, 76, 78, 14, WHITE),
    label: [101, 160, 62],
  }),
  canister: (colour) => ({
    svg:
      solid(box(62, 12, 48, 34, 7, WHITE)) +
      solid(
        shape(
          'M62 46h54q8-20 30-20h34q32 0 32 36v164q0 20-20 20H64q-20 0-20-20V82zM146 50q-8 0-8 12t8 12h34q10 0 10-12t-10-12z',
          colour,
        ),
      ) +
      box(66, 106, 124, 116, 16, WHITE),
    label: [82, 118, 92],
  }),
  pail: (colour) => ({
    svg:
      solid(
        line('M38 88C30-10 226-10 218 88', 7, STEEL),
        shape('M40 78h176l-14 152q-2 14-16 14H70q-14 0-16-14z', WHITE),
      ) +
      shape('M44 112h168l-9 100H53z', colour) +
      solid(box(28, 60, 200, 28, 10, colour)) +
      oval(128, 162, 44, 44, WHITE),
    label: [96, 130, 64],
  }),
  jar: (colour) => ({
    svg:
      solid(box(52, 56, 152, 188, 36, colour), box(64, 24, 128, 40, 10, GOLD)) +
      repeat(7, (i) => groove(`M${80 + i * 16} 34v20`, 3)) +
      box(52, 108, 152, 98, 0, WHITE) +
      gleam('M172 76q14 4 17 18'),
    label: [88, 117, 80],
  }),
  tub: (colour) => ({
    svg: solid(box(38, 104, 180, 122, 30, WHITE), box(30, 62, 196, 56, 16, colour)) + gleam('M170 78h36'),
    label: [89, 132, 78],
  }),
  sack: (colour) => ({
    svg:
      solid(shape('M44 18q84 12 168 0l-8 28q18 90 2 168l8 28q-86-8-172 0l8-28q-16-78 2-168z', colour)) +
      groove('M58 42q70 8 140 0M56 220q72-6 144 0') +
      oval(128, 132, 60, 60, WHITE),
    label: [85, 89, 86],
  }),
  pouch: (colour) => ({
    svg:
      solid(shape('M62 16h132q-4 110 6 216-2 12-16 12H72q-14 0-16-12 10-106 6-216z', colour)) +
      groove('M66 32h124M66 42h124', 3) +
      box(80, 80, 96, 120, 48, WHITE) +
      gleam('M92 220h72', 8),
    label: [91, 103, 74],
  }),
  carton: (colour) => ({
    svg:
      solid(shape('M44 46l28-26h140v196l-28 26H44z', colour)) +
      '<path d="M184 46l31-28v200l-31 27z" fill="#2a104033"/><path d="M42 46l29-29h144l-31 29z" fill="#ffffff55"/>' +
      oval(113, 134, 55, 55, WHITE) +
      gleam('M76 214h74', 8),
    label: [74, 95, 78],
  }),
  tube: (colour) => ({
    svg:
      solid(box(96, 204, 64, 46, 9, colour), shape('M70 12h116l-24 192H94z', WHITE), box(66, 6, 124, 20, 4, colour)) +
      line('M108 160h40M114 176h28', 7, colour),
    label: [93, 60, 70],
  }),
  aerosol: (colour) => ({
    svg:
      solid(box(116, 6, 24, 30, 5, WHITE), oval(128, 60, 42, 32, STEEL), box(82, 56, 92, 194, 12, colour)) +
      box(82, 112, 92, 90, 0, WHITE) +
      gleam('M160 72v26'),
    label: [93, 122, 70],
  }),
  scent: (colour) => ({
    svg:
      solid(box(112, 54, 32, 30, 3, GOLD), box(98, 14, 60, 48, 10, DARK), box(52, 78, 152, 164, 28, colour)) +
      box(86, 118, 84, 84, 8, WHITE) +
      gleam('M188 108v70'),
    label: [95, 127, 66],
  }),
};
