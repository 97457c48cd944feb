// The drawing on each sample's first page. Its title goes above, in the top third.
import { range } from '../../../mobile-app/utils/collections.js';
import { HEIGHT, WIDTH } from './plainPdf.js';

export function garden(page, random) {
  page.box('#eef3e4', 0, 0, WIDTH, HEIGHT);
  page.box('#cfe0b4', 0, 300, WIDTH, 492);
  const pathAt = (y) => Math.round(300 + 90 * Math.sin(y / 85));
  page.stroke('#f4ead2', 64, ...range(25).map((step) => [pathAt(335 + step * 20), 335 + step * 20]));
  for (const plant of range(64)) {
    const y = 345 + plant * 7;
    const x = pathAt(y) + (plant % 2 ? 1 : -1) * random.integer(85, 290);
    const radius = random.integer(18, 42);
    page.disc(random.pick(['#3f6f4a', '#5b8c5a', '#86ad6b', '#2f5a43', '#9b7fd1', '#e9b65c']), x, y, radius);
    page.disc('#eef3e4', x, y, 2.5);
  }
}

export function shrine(page) {
  page.box('#fdeef0', 0, 0, WIDTH, HEIGHT);
  page.disc('#f6b8b8', 420, 430, 120);
  page.shape('#b9a3cf', [0, 640], [170, 440], [300, 590], [440, 500], [WIDTH, 650], [WIDTH, HEIGHT], [0, HEIGHT]);
  page.box('#5d4a80', 0, 700, WIDTH, 92);
  for (const x of [206, 382]) page.box('#d2412f', x, 500, 24, 220);
  page.box('#d2412f', 174, 548, 264, 18);
  page.box('#d2412f', 160, 496, 292, 20);
  page.shape('#2b2438', [130, 466], [306, 480], [482, 466], [468, 498], [144, 498]);
}

export function kitchen(page) {
  page.box('#f7f1e8', 0, 0, WIDTH, HEIGHT);
  page.box('#c9a77c', 0, 730, WIDTH, 62);
  page.box('#cfe3ee', 226, 340, 160, 150);
  page.stroke('#f7f1e8', 5, [306, 340], [306, 490]);
  page.stroke('#b08d4a', 7, [296, 560], [296, 516], [326, 516], [326, 528]);
  page.box('#3a3f47', 48, 560, 516, 16);
  for (const unit of range(5)) {
    page.box('#5f8378', 58 + unit * 100, 580, 96, 150);
    page.stroke('#e2c98f', 5, [92 + unit * 100, 602], [120 + unit * 100, 602]);
  }
  for (const x of [58, 424]) page.box('#5f8378', x, 340, 130, 130);
}

export function mileage(page) {
  page.box('#e7effc', 0, 0, WIDTH, HEIGHT);
  for (const [week, miles] of [4, 5, 6, 4, 7, 8, 9, 6, 10, 11, 7, 13].entries()) {
    page.stroke(week === 11 ? '#f0803c' : '#3b6fd4', 28, [75 + week * 42, 710], [75 + week * 42, 710 - miles * 28]);
  }
}

export function paw(page) {
  page.box('#fdf3da', 0, 0, WIDTH, HEIGHT);
  page.disc('#f2c35b', 306, 530, 190);
  for (const side of [-1, 1]) {
    page.disc('#7a4a21', 306 + side * 42, 448, 32);
    page.disc('#7a4a21', 306 + side * 104, 508, 29);
    page.stroke('#7a4a21', 76, [306, 548], [306 + side * 42, 598], [306, 590]);
  }
}
