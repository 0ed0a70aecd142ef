@if (photos(); as photos) {
  @if (photos.length > 0 && !search().trim()) {
    <h3>{{ t('Your photos') }}</h3>
    <div class="tiles photos">
      @for (photo of photos.slice(0, photosShown()); track photo) {
        <button
          type="button"
          [attr.aria-label]="t('Photo {number}', { number: $index + 1 })"
          [attr.aria-current]="photo === look().photo"
          (click)="photoChosen.emit(photo)"
        >
          <app-picture [look]="{ picture: look().picture ?? 'star', photo }" />
        </button>
      }
    </div>
    @if (photos.length > photosShown()) {
      <button type="button" class="text-button" (click)="showMorePhotos()">{{ t('More photos') }}</button>
    }
  }
  @for (group of groups(); track group.name) {
    <h3>{{ group.name }}</h3>
    <div class="tiles">
      @for (picture of group.pictures; track picture) {
        <button
          type="button"
          [attr.aria-current]="picture === look().picture && !look().photo"
          (click)="pictureChosen.emit(picture)"
        >
          <img [appSrcWhenSeen]="art.picture(picture)" [alt]="descriptionOf(picture)" />{{ labelOf(picture) }}
        </button>
      }
    </div>
  }
}
<p class="note" role="status">
  @if (groups().length === 0) {
    {{ t('No picture matches. Try another word, or take a photo.') }}
  }
</p>
