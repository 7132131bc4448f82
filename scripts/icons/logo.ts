import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { APP_DIRECTORY } from '../app-project/paths';

export interface Shape {
  d: string;
  fill: string;
  'fill-opacity'?: string;
}

export const LOGO_SIZE = 96;
export const LOGO_SVG = readFileSync(path.join(APP_DIRECTORY, 'src/assets/logo.svg'), 'utf8');

const { svg } = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(LOGO_SVG);

function drawRoundedSquare(radius: number): string {
  const edge = LOGO_SIZE - 2 * radius;
  const drawArc = (x: number, y: number): string =>
    `a${radius} ${radius} 0 0 1 ${x * radius} ${y * radius}`;
  return (
    `M${radius} 0h${edge}${drawArc(1, 1)}v${edge}${drawArc(-1, 1)}` +
    `h${-edge}${drawArc(-1, -1)}v${-edge}${drawArc(1, -1)}Z`
  );
}

export const BACKGROUND: Shape = { d: drawRoundedSquare(Number(svg.rect.rx)), fill: svg.rect.fill };
export const MARK: Shape[] = svg.g.path;
