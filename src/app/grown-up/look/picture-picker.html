<dialog #dialog aria-labelledby="picker-heading" (close)="closed.emit()">
  <header>
    <h2 id="picker-heading">{{ t('Choose picture') }}</h2>
    <button type="button" class="icon-button" [attr.aria-label]="t('Close')" (click)="dialog.close()">
      <app-icon name="close" />
    </button>
    <input
      #field
      type="search"
      [attr.aria-label]="t('Search pictures')"
      [placeholder]="t('Search: teeth, shoes, swimming…')"
      autocomplete="off"
      autocapitalize="none"
      enterkeyhint="search"
      (input)="search.set(field.value); list.scrollTop = 0"
      (keydown.enter)="field.blur()"
    />
  </header>
  <div #list class="list">
    <app-picture-tiles
      [look]="look()"
      [search]="search()"
      (pictureChosen)="pictureChosen.emit($event); dialog.close()"
      (photoChosen)="photoChosen.emit($event); dialog.close()"
    />
  </div>
</dialog>
