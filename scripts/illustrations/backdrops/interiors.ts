import {
  drawCircle,
  fillPath,
  groupShapes,
  mirrorShapes,
  placeShapes,
  repeatRadially,
  repeatShape,
  strokePath,
  traceEllipse,
  traceRectangle,
} from '../svg';
import { drawHalo, type Tones } from './room';

function drawNiche(path: string, { dark, light, bright }: Tones): string {
  return strokePath(path, dark, 44) + fillPath(path, light) + strokePath(path, bright, 8);
}

export function drawOgeeArch(tones: Tones): string {
  const arch = drawNiche(
    'M-320 640V330Q-330 250-260 232Q-250 160-160 156Q-120 100-60 104Q-20 96 0 60Q20 96 60 104Q120 100 160 156Q250 160 260 232Q330 250 320 330V640Z',
    tones,
  );
  return arch + mirrorShapes(placeShapes({ x: 520, y: 300, scale: 0.36, scaleY: 0.5 }, arch));
}

export function drawGothicArches(tones: Tones): string {
  const arch =
    drawNiche('M-130 640V300Q-130 160 0 80Q130 160 130 300V640Z', tones) +
    strokePath(
      'M0 640V330Q0 270-64 226Q-126 270-126 330M0 330Q0 270 64 226Q126 270 126 330',
      tones.base,
      9,
    ) +
    placeShapes({ y: 184 }, repeatRadially(4, drawCircle(0, -17, 16, tones.bright)));
  return arch + mirrorShapes(placeShapes({ x: 340, y: 50 }, arch));
}

export function drawWindow(tones: Tones): string {
  return groupShapes(
    drawNiche('M-330 640V390A330 310 0 0 1 330 390V640Z', tones),
    placeShapes(
      { y: 390, scaleY: 0.94 },
      mirrorShapes(
        strokePath(
          'M0 0H322M0 0L280-162M0 0L162-280M0 0V-322M0-190A190 190 0 0 1 190 0V260',
          tones.base,
          10,
        ),
      ),
    ),
  );
}

export function drawPanels({ dark, light, bright }: Tones): string {
  const drawPanel = (x: number, width: number): string =>
    fillPath(traceRectangle(x, 90, width, 440, 12), dark) +
    fillPath(traceRectangle(x + 12, 102, width - 24, 416, 8), light) +
    strokePath(traceRectangle(x + 40, 130, width - 80, 360, 26), bright, 5);
  return drawPanel(-290, 580) + mirrorShapes(drawPanel(340, 320));
}

export function drawCurtains(tones: Tones): string {
  return (
    drawHalo(tones) +
    mirrorShapes(
      fillPath('M600 0H150Q190 300 430 400Q380 500 390 600H600Z', tones.dark),
      strokePath(
        'M250 0Q280 270 460 390M370 0Q390 250 490 384M490 0Q490 240 520 380M470 430Q440 510 450 600M530 430V600',
        tones.base,
        14,
      ),
      strokePath('M428 404Q520 430 600 390', tones.bright, 16),
    )
  );
}

export function drawBookshelves({ dark, light, bright }: Tones): string {
  return repeatShape(
    3,
    (row) =>
      repeatShape(22, (column) => {
        const variant = (column * 3 + row * 2 + Math.floor(column / 4)) % 5;
        const height = 104 + variant * 11;
        const [x, y] = [column * 56 - 608, 190 + row * 200 - height];
        return (
          fillPath(traceRectangle(x, y, 48, height, 5), variant % 3 ? light : dark) +
          fillPath(traceRectangle(x, y + 22, 48, 8), bright, variant % 2 ? 0.7 : 0)
        );
      }) + fillPath(traceRectangle(-600, 190 + row * 200, 1200, 18), dark),
  );
}

export function drawTiles({ light, bright }: Tones): string {
  const tile =
    fillPath(traceRectangle(-94, -94, 188, 188, 10), light) +
    placeShapes(
      { rotation: 45 },
      repeatRadially(4, fillPath('M0-12Q-36-46 0-84Q36-46 0-12Z', bright, 0.6)),
    );
  return repeatShape(21, (index) =>
    placeShapes({ x: (index % 7) * 200 - 600, y: Math.floor(index / 7) * 200 + 92 }, tile),
  );
}

export function drawStripes({ light, bright }: Tones): string {
  return repeatShape(
    9,
    (index) =>
      fillPath(traceRectangle(index * 144 - 616, 0, 80, 600), light) +
      fillPath(traceRectangle(index * 144 - 580, 0, 8, 600), bright, 0.6),
  );
}

export function drawSunburst({ light, bright }: Tones): string {
  return placeShapes(
    { y: 520 },
    repeatRadially(18, fillPath('M0 0L-80-900H80Z', light)),
    drawCircle(0, 0, 330, light),
    strokePath(traceEllipse(0, 0, 330), bright, 8),
  );
}

export function drawBunting(tones: Tones): string {
  const flag = 'M-44 0H44V96L22 80L0 96L-22 80L-44 96Z';
  return (
    drawHalo(tones) +
    strokePath('M-600-10Q0 190 600-10', tones.dark, 5) +
    repeatShape(11, (index) => {
      const x = (index - 5) * 108;
      return placeShapes(
        { x, y: 90 - x ** 2 / 3600, rotation: -x / 32 },
        fillPath(flag, index % 2 ? tones.dark : tones.bright),
        fillPath('M0 20L18 42L0 64L-18 42Z', tones.base),
      );
    })
  );
}
