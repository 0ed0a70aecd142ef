@let art = view.art;
@let closeUp = focus();
<div class="scene" [class.close-up]="closeUp" [style]="closeUp && view.styleOf(closeUp)">
  <img class="sun" [src]="tint() === 'bedtime' ? art.picture('moon') : art.garden('sun')" alt="" />
  @for (piece of scenery(); track piece) {
    <img
      class="placed"
      [class.far]="piece.behindHills"
      [style]="view.styleOf(piece)"
      [src]="art.garden(piece.name)"
      alt=""
    />
  }
  <div class="hills" [style.background-image]="'url(' + art.garden('hills') + ')'"></div>
  <div class="grass" [style.background-image]="'url(' + art.garden('grass') + ')'"></div>
  @if (fenced()) {
    <div class="fence" [style.background-image]="'url(' + art.garden('fence') + ')'"></div>
  }

  @if (closeUp) {
    <div class="placed glow" [style]="view.styleOf(closeUp)"></div>
  }
  @for (plant of plants(); track plant) {
    @let spot = view.spots[plant];
    @if (closeUp) {
      <img
        class="placed"
        [class.new]="spot === closeUp"
        [style]="view.styleOf(spot)"
        [src]="art.garden(plant)"
        alt=""
      />
    } @else {
      <button type="button" class="placed" data-wakeful [style]="view.styleOf(spot)" (click)="sway(plant)">
        <img
          [class.swaying]="swaying() === plant"
          [src]="art.garden(plant)"
          [alt]="plant.replace('-', ' ')"
          (animationend)="swaying.set(null)"
        />
      </button>
    }
  }

  <div class="placed thirsty" [style]="view.styleOf(thirsty().spot)">
    <img [class.new]="news()?.type === 'watered'" [src]="art.garden(thirsty().name)" alt="" />
    @if (news()?.type === 'watered') {
      <img class="can" [src]="art.garden('watering-can')" alt="" />
    }
  </div>

  @for (visitor of garden().visitors; track visitor.number) {
    @let perch = perchOf(visitor);
    <img
      class="placed visitor"
      [class.new]="perch === closeUp"
      [style]="view.styleOf(perch)"
      [src]="art.garden(visitor.kind)"
      [alt]="visitor.kind"
    />
  }
</div>
