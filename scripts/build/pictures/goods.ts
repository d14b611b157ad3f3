import {
  box,
  DARK,
  GLASS,
  GOLD,
  gleam,
  groove,
  line,
  oval,
  repeat,
  shape,
  solid,
  STEEL,
  tilted,
  WHITE,
  type Drawing,
} from './shapes';

const TOOLS: Record<string, (colour: string) => string> = {
  drill: (colour) =>
    solid(line('M8 68h44', 9, STEEL), box(42, 48, 48, 40, 10, DARK), box(122, 100, 26, 32, 8, DARK)) +
    solid(shape('M142 92h48l16 110h-48z', DARK), box(80, 30, 164, 76, 28, colour), box(118, 190, 116, 46, 13, colour)) +
    repeat(3, (i) => groove(`M${196 + i * 12} 54v28`, 5)) +
    box(108, 57, 62, 22, 8, DARK),
  bits: (colour) =>
    repeat(5, (i) => {
      const [x, top] = [52 + i * 38, 96 - i * 20];
      const flutes = repeat(4 + i, (turn) => line(`M${x - 5} ${top + 18 + turn * 17}l10-9`, 4, '#2a104055'));
      return solid(line(`M${x} ${top}V200`, 14 + i * 2, GOLD)) + flutes;
    }) + solid(box(22, 180, 212, 62, 14, colour)),
  screw: (colour) =>
    tilted(
      35,
      solid(
        shape('M114 40h28v160l-14 46-14-46z', colour) + repeat(7, (i) => line(`M104 ${88 + i * 19}l48-12`, 8, colour)),
        shape('M84 14h88v10l-30 30h-28L84 24z', colour),
      ) + groove('M128 14v16', 9),
    ),
  pliers: (colour) =>
    tilted(
      35,
      solid(line('M116 116q-38 56-24 124', 22, colour), line('M140 116q38 56 24 124', 22, colour)) +
        solid(shape('M121 10v52h14V10q24 30 22 80l-8 28h-42l-8-28q-2-50 22-80z', STEEL)) +
        oval(128, 92, 10, 10, DARK),
    ),
  measure: (colour) =>
    solid(box(140, 180, 106, 24, 2, GOLD), box(240, 176, 10, 40, 3, STEEL), box(12, 48, 168, 162, 60, colour)) +
    repeat(5, (i) => line(`M${188 + i * 11} 183v9`, 2, DARK)) +
    solid(oval(96, 129, 50, 50, DARK), oval(96, 129, 24, 24, WHITE)),
  roller: (colour) =>
    solid(
      line('M196 52h32v58l-100 18v46', 10, STEEL),
      box(26, 18, 180, 68, 22, colour),
      box(111, 160, 34, 88, 14, DARK),
    ),
  tape: (colour) =>
    solid(box(128, 190, 116, 32, 3, colour), line('M120 58a68 68 0 1 0 .1 0', 56, colour)) +
    line('M120 84a42 42 0 1 0 .1 0', 8, '#e9d8bb'),
  tiles: (colour) =>
    repeat(4, (i) => solid(box(20 + (i % 2) * 112, 20 + (i >> 1) * 112, 104, 104, 8, i % 3 ? WHITE : colour))),
  socket: (colour) =>
    solid(box(28, 28, 200, 200, 34, colour)) +
    oval(128, 128, 66, 66, '#2a10401f') +
    oval(102, 128, 10, 10, DARK) +
    oval(154, 128, 10, 10, DARK),
  tap: (colour) =>
    solid(line('M170 200V80a52 52 0 0 0-104 0v18', 26, colour), line('M186 186l42-30', 14, colour)) +
    solid(box(146, 164, 48, 72, 12, colour), box(126, 226, 88, 18, 8, colour), oval(66, 142, 10, 15, '#5cb8f5')),
};

const HOME: Record<string, (colour: string) => string> = {
  teaGlass: (colour) =>
    solid(oval(128, 220, 104, 26, WHITE)) +
    line('M128 203a86 17 0 1 0 .1 0', 6, colour) +
    solid(
      shape(
        'M76 22h104c-2 40-20 58-20 84s22 44 20 76c-2 28-22 40-52 40s-50-12-52-40c-2-32 20-50 20-76S78 62 76 22z',
        GLASS,
      ),
    ) +
    solid(
      shape(
        'M90 56h76c-5 20-14 32-14 50 0 28 22 46 20 74-2 22-18 30-44 30s-42-8-44-30c-2-28 20-46 20-74 0-18-9-30-14-50z',
        '#d2431a',
      ),
    ) +
    line('M76 22h104', 7, colour) +
    gleam('M150 148q12 20 8 38'),
  teaKettle: (colour) =>
    solid(
      line('M186 146h44v58', 15, DARK),
      line('M166 58h40v38', 13, DARK),
      line('M62 196l-40-46', 20, colour),
      line('M84 92L54 62', 15, colour),
    ) +
    solid(oval(124, 26, 13, 13, DARK), shape('M92 44q32-16 64 0l18 60q2 16-16 16H90q-18 0-16-16z', colour)) +
    solid(shape('M72 126h104l22 94q2 22-22 22H72q-24 0-22-22z', colour)) +
    gleam('M164 150l12 54'),
  pot: (colour) =>
    solid(line('M14 128h228', 18, DARK), box(108, 44, 40, 30, 10, DARK), shape('M42 102q86-66 172 0z', GLASS)) +
    solid(shape('M40 108h176v76q0 32-32 32H72q-32 0-32-32z', colour), box(30, 98, 196, 14, 7, STEEL)) +
    gleam('M196 132v50'),
  coffeePot: (colour) =>
    solid(
      line('M140 112l96-62', 17, '#7b4a2d'),
      shape('M14 84h136c-22 44 18 76 14 118q-2 22-26 22H46q-24 0-26-22c-4-42 32-74-6-118z', colour),
    ) + gleam('M128 140q14 30 14 56'),
  towels: (colour) =>
    repeat(3, (i) => {
      const y = 166 - i * 62;
      return (
        solid(box(20 + i * 6, y, 216 - i * 12, 64, 30, colour)) +
        groove(`M${26 + i * 6} ${y + 33}h120`, 5) +
        gleam(`M182 ${y + 7}v50M198 ${y + 9}v46`)
      );
    }),
  blanket: (colour) =>
    repeat(14, (i) => line(`M${37 + i * 14} 200v26`, 6, colour)) +
    solid(box(24, 36, 208, 172, 22, colour)) +
    repeat(4, (i) => gleam(`M${62 + i * 44} 44v156M32 ${62 + i * 40}h192`, 9)),
  pillow: (colour) =>
    solid(shape('M16 56q112 -22 224 0-16 72 0 144-112 22-224 0 16-72 0-144z', colour)) +
    groove('M34 72l26 18M222 72l-26 18M34 184l26-18M222 184l-26-18'),
  rug: (colour) =>
    repeat(12, (i) => line(`M${62 + i * 12} 8v240`, 5, '#efe0c4')) +
    solid(box(52, 22, 152, 212, 6, colour)) +
    line('M68 38h120v180H68z', 5, '#fbeed5') +
    shape('M128 66l42 62-42 62-42-62zM128 96l-22 32 22 32 22-32z', '#fbeed5') +
    oval(128, 128, 8, 11, GOLD),
  curtain: (colour) =>
    box(50, 36, 156, 180, 4, GLASS) +
    solid(
      shape('M24 30h98q-4 90-62 128l12 82H24z', colour),
      shape('M232 30h-98q4 90 62 128l-12 82h48z', colour),
      line('M12 26h232', 12, '#7b4a2d'),
    ) +
    groove('M54 44q0 70-12 110M88 44q-4 66-36 108M202 44q0 70 12 110M168 44q4 66 36 108') +
    line('M24 160h38M194 160h38', 9, GOLD),
};

const OUTDOORS: Record<string, (colour: string) => string> = {
  thermos: (colour) =>
    solid(line('M170 104h36v84h-36', 13, DARK), box(78, 56, 98, 194, 20, colour), box(84, 6, 86, 58, 16, STEEL)) +
    gleam('M158 86v130'),
  bedroll: (colour) =>
    solid(box(14, 70, 210, 120, 52, colour), oval(196, 130, 48, 60, colour)) +
    groove('M196 130c12-14-10-28-18-6s14 46 34 24 4-62-22-60', 6) +
    line('M62 74q-14 56 0 112M120 74q-14 56 0 112', 12, DARK),
  campChair: (colour) =>
    solid(
      line('M62 150l132 92', 10, DARK),
      line('M194 150L62 242', 10, DARK),
      line('M46 110l8 50M210 110l-8 50', 9, DARK),
    ) +
    solid(
      shape('M66 18q62 14 124 0l-6 112H72z', colour),
      shape('M70 128h116l20 34q-78 28-156 0z', colour),
      line('M28 108l42-8M228 108l-42-8', 15, DARK),
    ),
  cooler: (colour) =>
    solid(
      line('M58 90V36h140v54', 13, STEEL),
      box(28, 96, 200, 134, 24, colour),
      box(18, 72, 220, 42, 14, WHITE),
      box(112, 100, 32, 34, 7, STEEL),
    ),
  grill: (colour) =>
    solid(shape('M96 100q-26-30 6-58 0 20 14 22 2-32 26-48-4 30 16 48t2 36z', '#fb8434')) +
    solid(
      line('M66 150l-22 92', 10, STEEL),
      line('M190 150l22 92', 10, STEEL),
      shape('M22 108h212l-22 62H44z', colour),
      line('M12 104h232', 10, STEEL),
    ) +
    repeat(6, (i) => oval(68 + i * 24, 142, 5, 5, '#ffb25e')),
  carMat: (colour) =>
    solid(shape('M84 14h70q16 0 18 18l4 28q30 4 30 34v128q0 20-20 20H70q-20 0-20-20l12-186q2-22 22-22z', colour)) +
    repeat(7, (i) => line(`M78 ${86 + i * 22}h100`, 8, '#ffffff2e')),
  wheel: (colour) =>
    solid(
      line('M34 122h188M128 128v92', 26, STEEL),
      line('M128 28a100 100 0 1 0 .1 0', 30, colour),
      oval(128, 130, 38, 34, DARK),
    ),
  wipers: (colour) =>
    repeat(
      2,
      (i) =>
        solid(line(`M14 ${150 + i * 76}q96-96 228-116`, 13, colour)) +
        solid(line(`M104 ${78 + i * 76}l32-15`, 22, STEEL)),
    ),
  triangle: (colour) =>
    solid(line('M24 234l40-22h128l40 22', 10, DARK), line('M128 34l96 166H32z', 32, colour)) +
    gleam('M128 34l96 166H32z', 7),
};

/** Things that the emoji lack. */
export const GOODS: Record<string, Drawing> = Object.fromEntries(
  Object.entries({ ...TOOLS, ...HOME, ...OUTDOORS }).map(([name, draw]) => [name, (colour) => ({ svg: draw(colour) })]),
);
