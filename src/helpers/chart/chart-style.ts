import type { Chart } from '../../models/chart/chart';
import type { Tint } from '../../models/routines/routine';

/** Colours are `#rrggbb`. Paper stays white, and nothing depends on telling two hues apart. */
export interface ChartStyle {
  readonly text: string;
  readonly soft: string;
  readonly accent: string;
  readonly line: string;
  readonly plate: string;
  /** A CSS list of font families. */
  readonly type: string;
  /** The radius of a corner, as a share of the shorter side. */
  readonly roundness: number;
}

const YOUNGER: Readonly<Record<Tint, Pick<ChartStyle, 'accent' | 'line' | 'plate'>>> = {
  morning: { accent: '#b4600e', line: '#efb765', plate: '#fff3de' },
  afterSchool: { accent: '#2b7391', line: '#8cc6d9', plate: '#e9f6fa' },
  bedtime: { accent: '#5d55a3', line: '#b5addf', plate: '#f1eefb' },
};

const OLDER = { text: '#1f2d37', soft: '#435360', accent: '#24605e', line: '#a3bab6', plate: '#eff4f2' };

export function styleOf({ child, tint }: Chart): ChartStyle {
  // eslint-disable-next-line words/translated -- the names of fonts
  const type = `${child.isOlder ? 'Barlow' : 'Andika'}, system-ui, sans-serif`;
  return child.isOlder
    ? { ...OLDER, type, roundness: 0.08 }
    : { text: '#3d3450', soft: '#5f5870', ...YOUNGER[tint], type, roundness: 0.24 };
}
