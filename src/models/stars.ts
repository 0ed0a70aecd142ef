import { t } from './words';

export function describeStars(count: number): string {
  return t('{count, plural, one {# star} other {# stars}}', { count });
}
