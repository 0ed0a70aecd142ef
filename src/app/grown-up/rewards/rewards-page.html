<app-page-header [heading]="t('Rewards')" [backTo]="homeUrl" [problem]="saving.problem()" />

<ion-content>
  <app-child-tabs [(chosen)]="chosen" />
  @if (chosen(); as child) {
    @let balance = rewards.balanceOf(child.id);
    @let jar = rewards.jarOf(child.id);
    <section class="card balance" [attr.aria-label]="child.name">
      <app-icon name="star" />
      <div>
        <p role="status">{{ describeBalance(balance) }}</p>
        <small>{{
          t(
            '{name} has earned {stars, plural, one {# star} other {# stars}} in all. Spending never lowers that.',
            {
              name: child.name,
              stars: runs.earningsOf(child.id).stars,
            }
          )
        }}</small>
      </div>
    </section>

    @if (jar) {
      <ul class="card entries" [attr.aria-label]="t('Rewards')">
        @for (reward of jar.choices; track reward.id) {
          @let needed = starsNeeded(reward, balance);
          <li [attr.data-reward]="reward.id">
            <button type="button" class="about" [appOpens]="rewardUrl(reward.id)">
              <app-picture class="thumb" [look]="reward" />
              <span>
                <bdi>{{ reward.title }}</bdi>&ngsp;
                <small
                  >{{ describeStars(reward.cost)
                  }}{{ reward === jar.goal ? ' ' + dot() + ' ' + t('In the jar') : '' }}</small
                >
                @if (needed > 0) {
                  &ngsp;<small [id]="'need-' + reward.id">{{ describeNeed(needed) }}</small>
                  <span class="meter" [style.--share]="balance / reward.cost"></span>
                }
              </span>
            </button>
            <button
              type="button"
              class="action filled"
              [attr.aria-label]="t('Redeem {title}', { title: reward.title })"
              [attr.aria-describedby]="needed > 0 ? 'need-' + reward.id : null"
              [disabled]="needed > 0"
              (click)="redeem(child, reward)"
            >
              {{ t('Redeem') }}
            </button>
          </li>
        }
      </ul>
    } @else {
      <p class="note">
        {{
          t(
            'Add a real treat to save up for. {name} then picks one by its picture, and watches a jar fill with stars.',
            { name: child.name }
          )
        }}
      </p>
    }

    <p class="problem" role="alert">{{ limitProblem() }}</p>
    <ion-button expand="block" [fill]="jar ? 'outline' : 'solid'" (click)="addReward()"
      ><app-icon name="plus" />{{ t('Add reward') }}</ion-button
    >

    @if (ideas().length > 0) {
      <h2 class="section">{{ t('Ideas, one tap each') }}</h2>
      <div class="ideas">
        @for (idea of ideas(); track idea.picture) {
          <button
            type="button"
            [attr.aria-label]="t('Add {title} {cost}', { title: idea.title, cost: describeStars(idea.cost) })"
            (click)="addIdea(idea)"
          >
            <app-picture [look]="idea" />{{ idea.title }}
            <small>{{ describeStars(idea.cost) }}</small>
          </button>
        }
      </div>
    }

    @if (others().length > 0) {
      <h2 class="section">
        {{ t('Not for {name}', { name: child.name }) }}
      </h2>
      <ul class="card entries">
        @for (reward of others(); track reward.id) {
          <li>
            <button type="button" class="about" [appOpens]="rewardUrl(reward.id)">
              <app-picture class="thumb" [look]="reward" />
              <span>
                <bdi>{{ reward.title }}</bdi>&ngsp;
                <small
                  >{{ describeStars(reward.cost)
                  }}{{
                    reward.childIds?.length ? '' : ' ' + dot() + ' ' + t('For nobody at the moment')
                  }}</small
                >
              </span>
            </button>
          </li>
        }
      </ul>
    }

    <app-redemption-log [childId]="child.id" (undone)="undo(child, $event.entry, $event.row)" />
  }
</ion-content>
