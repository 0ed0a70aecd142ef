<app-page-header heading="Rewards" [backTo]="homeUrl" [problem]="saving.problem()" />

<ion-content>
  <app-child-tabs [(chosen)]="chosen" />
  @if (chosen(); as child) {
    @let balance = rewards.balanceOf(child.id);
    @let jar = rewards.jarOf(child.id);
    <section class="card balance" [attr.aria-label]="child.name">
      <app-icon name="star" />
      <div>
        <p role="status">{{ describeBalance(balance) }}</p>
        <small
          ><bdi>{{ child.name }}</bdi> has earned {{ runs.earningsOf(child.id).stars }} in all. Spending never
          lowers that.</small
        >
      </div>
    </section>

    @if (jar) {
      <ul class="card entries" aria-label="Rewards">
        @for (reward of jar.choices; track reward.id) {
          @let needed = starsNeeded(reward, balance);
          <li>
            <button type="button" class="about" [appOpens]="rewardUrl(reward.id)">
              <app-picture class="thumb" [look]="reward" />
              <span>
                <bdi>{{ reward.title }}</bdi>&ngsp;
                <small
                  >{{ countOf(reward.cost, 'star') }}{{ reward === jar.goal ? ' · In the jar' : '' }}</small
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
              [attr.aria-label]="'Redeem ' + reward.title"
              [attr.aria-describedby]="needed > 0 ? 'need-' + reward.id : null"
              [disabled]="needed > 0"
              (click)="redeem(child, reward)"
            >
              Redeem
            </button>
          </li>
        }
      </ul>
    } @else {
      <p class="note">
        Add a real treat to save up for. <bdi>{{ child.name }}</bdi> then picks one by its picture, and
        watches a jar fill with stars.
      </p>
    }

    <p class="problem" role="alert">{{ limitProblem() }}</p>
    <ion-button expand="block" [fill]="jar ? 'outline' : 'solid'" (click)="addReward()"
      ><app-icon name="plus" />Add reward</ion-button
    >

    @if (ideas().length > 0) {
      <h2 class="section">Ideas, one tap each</h2>
      <div class="ideas">
        @for (idea of ideas(); track idea.picture) {
          <button type="button" (click)="addIdea(idea)">
            <span class="unseen">Add&ngsp;</span><app-picture [look]="idea" />{{ idea.title }}
            <small>{{ countOf(idea.cost, 'star') }}</small>
          </button>
        }
      </div>
    }

    @if (others().length > 0) {
      <h2 class="section">
        Not for <bdi>{{ child.name }}</bdi>
      </h2>
      <ul class="card entries">
        @for (reward of others(); track reward.id) {
          <li>
            <button type="button" class="about" [appOpens]="rewardUrl(reward.id)">
              <app-picture class="thumb" [look]="reward" />
              <span>
                <bdi>{{ reward.title }}</bdi>&ngsp;
                <small
                  >{{ countOf(reward.cost, 'star')
                  }}{{ reward.childIds?.length ? '' : ' · For nobody at the moment' }}</small
                >
              </span>
            </button>
          </li>
        }
      </ul>
    }

    <app-redemption-log [childId]="child.id" (undone)="undo(child, $event)" />
  }
</ion-content>
