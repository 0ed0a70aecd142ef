import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import { type CheckedBackup, Restores } from '../../../helpers/backup/restores';
import { compareChildren, describeSetbacks } from '../../../models/backup/restore-changes';
import { describeDateAndTime, type Instant } from '../../../models/day';
import { describeStars } from '../../../models/stars';
import { t } from '../../../models/words';

/** A backup's date, children and stars, beside those of the family that it would replace. */
@Component({
  selector: 'app-restore-comparison',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    <div class="card">
      <table>
        <thead>
          <tr>
            <td></td>
            <th scope="col">{{ t('This device') }}</th>
            <th scope="col">{{ t('Backup') }}</th>
          </tr>
        </thead>
        <tbody>
          <tr class="dates">
            <th scope="row">{{ t('Up to') }}</th>
            <td>{{ describeUse(lastUsed()) }}</td>
            <td>{{ describeUse(backup().createdAt) }}</td>
          </tr>
          @for (child of children(); track $index) {
            <tr>
              <th scope="row">
                <bdi>{{ child.name }}</bdi>
              </th>
              <td>{{ describeChild(child.onDevice) }}</td>
              <td>{{ describeChild(child.inBackup) }}</td>
            </tr>
          }
        </tbody>
      </table>
    </div>
    @for (setback of setbacks(); track $index) {
      <p class="problem">{{ setback }}</p>
    }
  `,
  styles: `
    table {
      width: 100%;
      border-collapse: collapse;
      table-layout: fixed;
    }

    th,
    td {
      padding-block: 8px;
      padding-inline: 0 8px;
      overflow-wrap: anywhere;
      text-align: start;
      vertical-align: baseline;
    }

    th {
      font-weight: 600;
    }

    thead th {
      font-size: 0.8125rem;
    }

    thead th:last-child {
      padding-inline-end: 0;
    }

    tbody tr {
      border-top: 1px solid var(--line);
    }

    .dates {
      color: var(--soft);
      font-size: 0.875rem;
    }
  `,
})
export class RestoreComparison {
  private readonly restores = inject(Restores);

  readonly backup = input.required<CheckedBackup>();
  protected readonly t = t;
  protected readonly lastUsed = signal<Instant | null>(null);
  protected readonly children = computed(() =>
    compareChildren(this.backup().children, this.restores.onDevice()),
  );
  protected readonly setbacks = computed(() => describeSetbacks(this.children()));

  constructor() {
    void this.restores.lastUsed().then((instant) => this.lastUsed.set(instant));
  }

  protected describeUse(instant: Instant | null): string {
    return instant === null ? t('No routine yet') : describeDateAndTime(instant);
  }

  protected describeChild(stars: number | null): string {
    return stars === null ? t('Not there') : describeStars(stars);
  }
}
