import { range } from '../../mobile-app/utils/collections.js';

const ripples = ({ box, between }, color, top, middle, spread) =>
  range(150).forEach(() => {
    const depth = between(0, 300 - top);
    box(
      color,
      middle + between(-1, 1) * (spread + depth * 0.5) - 8,
      top + depth,
      between(5, 16 + depth / 5),
      0.5 + depth / 110,
      1,
    );
  });

/** Each paints one sample photo with `createBrushes`. */
export const SCENES = {
  sunrise({ wash, glow, oval, ridge, fir, between }) {
    wash(['#6C63B5', '#E79BB0', '#FFD9A0'], 0, 190);
    glow('#FFF1C9', 270, 112, 150);
    oval('#FFFBEA', 270, 112, 15);
    ridge(['#B784B4', '#F6BFA8'], 150, 16);
    ridge(['#8465A8', '#D69BB0'], 185, 17);
    ridge(['#554488', '#9A74A8'], 222, 15);
    ridge(['#2A2350', '#2A2350'], 282, 7);
    for (const step of range(34)) fir('#2A2350', step * 12 + between(0, 8), 296, between(30, 66));
  },

  forest({ wash, glow, fir, shape, between }) {
    wash(['#E9F3DF', '#B5D3B8', '#5E8F72']);
    glow('#FFFBE0', 210, 70, 190);
    ['#A9C9B2', '#7FAA92', '#4F8169'].forEach((color, layer) =>
      range(20 - layer * 3).forEach((step) =>
        fir(color, step * (21 + layer * 4) + between(0, 14), 205 + layer * 26, between(85, 125) + layer * 18),
      ),
    );
    wash(['#4F8169', '#2C523F'], 240);
    shape('#CDB48A', [
      [203, 240],
      [213, 240],
      [232, 262],
      [262, 300],
      [150, 300],
      [196, 264],
    ]);
    for (const x of [12, 68, 338, 392]) fir('#1D3D31', x, 312, between(230, 310));
  },

  coast(brushes) {
    const { wash, glow, oval, shape } = brushes;
    wash(['#35457F', '#B8699B', '#FF9D6C', '#FFD98E'], 0, 186);
    glow('#FFE9B0', 140, 170, 130);
    oval('#FFF6DA', 140, 172, 17);
    wash(['#D9857F', '#6A548C', '#262B57'], 185);
    ripples(brushes, '#FFDFA699', 186, 140, 14);
    shape('#231F3F', [
      [236, 204],
      [250, 160],
      [263, 122],
      [281, 102],
      [298, 106],
      [314, 134],
      [325, 170],
      [343, 204],
    ]);
    shape('#231F3F', [
      [350, 203],
      [358, 172],
      [364, 165],
      [373, 203],
    ]);
    shape('#231F3F55', [
      [236, 204],
      [343, 204],
      [312, 252],
      [268, 256],
    ]);
  },

  mountain(brushes) {
    const { wash, shape, ridge, fir, between } = brushes;
    wash(['#3F83CC', '#9CCBEE', '#F1F4F0'], 0, 210);
    shape('#FFFFFF', [
      [50, 200],
      [130, 140],
      [176, 88],
      [205, 56],
      [226, 74],
      [280, 136],
      [370, 200],
    ]);
    shape('#A9BFDF', [
      [205, 56],
      [226, 74],
      [280, 136],
      [370, 200],
      [214, 200],
      [228, 150],
      [204, 118],
      [214, 92],
    ]);
    ridge(['#587FA3', '#8FB3C4'], 182, 9);
    for (const step of range(70)) fir('#21493F', step * 6, 219, between(20, 38));
    wash(['#2C5A58', '#5C9BC4', '#2D64A3'], 215);
    shape('#FFFFFF44', [
      [120, 228],
      [300, 228],
      [208, 296],
    ]);
    ripples(brushes, '#FFFFFF33', 218, 200, 180);
  },

  garden({ wash, glow, foliage, box, between, pick }) {
    wash(['#FFF3D6', '#CFE3B0', '#4E7D4A']);
    for (const x of [20, 130, 270, 380]) foliage(['#A5C68C', '#BBD69C', '#8FB67E'], x, 105, 80, 55, 260, 9);
    glow('#FFF8DC', 310, 30, 190);
    foliage(['#5F9155', '#47794A', '#7BA862'], 200, 270, 260, 100, 900, 8);
    for (const row of range(110)) {
      const [x, y] = [between(0, 400), 150 + row * 1.25];
      box('#3C6B42', x - 0.5, y, 1, 30 + row / 3);
      const petals = pick([
        ['#8B5CF6', '#A78BFA', '#6D43D0'],
        ['#8B5CF6', '#C4B5FD'],
        ['#F9A8D4', '#EC6FAE'],
        ['#FFFFFF', '#FDE68A'],
      ]);
      foliage(petals, x, y, 2 + row / 45, 9 + row / 7, 34, 1.5 + row / 60);
    }
  },

  lisbon({ wash, glow, box, shape, between, pick }) {
    wash(['#58A6DE', '#BFE1F2', '#FFF0D8'], 0, 112);
    wash(['#6DB0D6', '#2F7DB5'], 111);
    glow('#FFF6DE', 350, 60, 130);
    for (const row of range(5)) {
      for (let x = -between(0, 20), width; x < 190 + row * 62; x += width) {
        width = between(34, 48) + row * 4;
        const top = 78 + row * 40 + x * 0.09 + between(-9, 9);
        box(pick(['#FFF8EC', '#FBE3B0', '#F6C453', '#F3B8A8', '#FFFFFF', '#A9CFE3']), x, top, width + 1, 140);
        box('#5A3A2A22', x + width * 0.82, top, width * 0.18, 140);
        shape(pick(['#D4623A', '#C4532F', '#E27B4C']), [
          [x - 2, top + 1],
          [x + 8, top - 11],
          [x + width - 8, top - 11],
          [x + width + 2, top + 1],
        ]);
        for (const pane of range(9))
          box(
            '#35506B',
            x + width * (0.12 + (pane % 3) * 0.24),
            top + 8 + Math.floor(pane / 3) * 18,
            width * 0.12,
            10,
            [3, 3, 0, 0],
          );
      }
    }
  },

  blossom({ wash, glow, shape, foliage, between }) {
    wash(['#79B4EA', '#C9E0F7', '#FBE7EF']);
    range(16).forEach(() => glow('#FFE3EE', between(0, 400), between(120, 300), between(25, 60)));
    for (const [x, y] of [
      [350, 70],
      [290, 180],
      [170, 20],
      [130, 220],
    ]) {
      shape('#4A2F35', [
        [-10, 84],
        [x * 0.5, (y + 84) / 2 - 9],
        [x, y],
        [x * 0.5, (y + 84) / 2 - 3],
        [-10, 97],
      ]);
      for (const share of [0.35, 0.52, 0.68, 0.84, 1])
        foliage(
          ['#FFFFFF', '#FDD5E3', '#F9B4CD', '#F48FB6'],
          x * share,
          84 + (y - 84) * share + between(-10, 8),
          27,
          19,
          85,
          4.4,
        );
    }
  },

  kitchen({ wash, box, oval, foliage, shape, pick }) {
    wash(['#EFEAE0', '#E2DBCD']);
    for (const tile of range(130))
      box(
        pick(['#7FA294', '#8BAC9E', '#76998C']),
        (tile % 10) * 46 - (Math.floor(tile / 10) % 2) * 23,
        Math.floor(tile / 10) * 18,
        44.5,
        16.5,
        1.5,
      );
    wash(['#DDB27C', '#B9844E'], 228);
    for (const [x, across] of [
      [128, 46],
      [272, 62],
    ])
      oval('#4A2F1A30', x, 263, across, 7);
    foliage(['#2F6B3C', '#4C8F4A', '#6FB05B'], 115, 150, 50, 48, 190, 9);
    box('#C8673F', 84, 200, 62, 62, [2, 2, 14, 14]);
    box('#D97C52', 79, 193, 72, 14, 3);
    for (const [x, y] of [
      [236, 213],
      [288, 214],
      [262, 203],
    ])
      oval(pick(['#F8D23C', '#F3C221']), x, y, 21, 16, x);
    box('#FBF8F2', 204, 217, 116, 45, [2, 2, 46, 46]);
    shape('#FFF6D530', [
      [230, 0],
      [380, 0],
      [250, 300],
      [60, 300],
    ]);
  },
};
