<div class="scene">
  <img
    class="sun"
    [src]="tint() === 'bedtime' ? art.picture('moon') : art.garden(isOlder() ? 'sun-plain' : 'sun')"
    alt=""
  />
  @for (piece of scenery(); track piece) {
    <img
      class="placed"
      [class.far]="piece.behindHills"
      [style]="styleOf(piece)"
      [src]="art.garden(piece.name)"
      alt=""
    />
  }
  <div class="hills" [style.background-image]="'url(' + art.garden('hills') + ')'"></div>
  <div class="grass" [style.background-image]="'url(' + art.garden('grass') + ')'"></div>
  @if (fenced()) {
    <div class="fence" [style.background-image]="'url(' + art.garden('fence') + ')'"></div>
  }

  @for (plant of plants(); track plant.name) {
    <button
      type="button"
      class="placed"
      data-wakeful
      [style]="styleOf(plant.spot)"
      (click)="stir.start(plant.name)"
    >
      <img
        [class.swaying]="stir.current() === plant.name"
        [src]="art.garden(plant.name)"
        [alt]="plant.label"
      />
    </button>
  }
  @if (!thirsty().isSprout) {
    <img class="placed" [style]="styleOf(thirsty().spot)" [src]="art.garden(thirsty().name)" alt="" />
  }

  @for (visitor of garden().visitors; track visitor.number) {
    <img
      class="placed visitor"
      [style]="styleOf(perchOf(visitor))"
      [src]="art.garden(visitor.kind)"
      [alt]="t(names[visitor.kind])"
    />
  }
</div>
