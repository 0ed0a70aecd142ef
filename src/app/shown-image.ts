import { computed, effect, inject, signal, type Signal } from '@angular/core';
import { Media } from '../helpers/media/media';

export interface ShownImage {
  /** False without a photo, and once it turns out to be missing or damaged. */
  readonly isPhoto: Signal<boolean>;
  /** Null while the photo is being read, so that the built-in picture never flashes first. */
  readonly url: Signal<string | null>;
  fallBack(): void;
}

/** What an image shows: a photo, or else the built-in picture. A photo that has been read before shows in the same frame as its words. */
export function shownImage(photo: () => string | null, builtIn: () => string): ShownImage {
  const media = inject(Media);
  const name = computed(photo);
  const read = signal<{ name: string | null; url: string | null } | null>(null);
  const isPhoto = computed(() => !!name() && (read()?.name !== name() || !!read()?.url));
  effect(() => {
    const wanted = name();
    if (!wanted) return;
    const ready = media.readyUrlOf(wanted);
    if (ready) return read.set({ name: wanted, url: ready });
    void media.urlOf(wanted).then((url) => {
      if (name() === wanted) read.set({ name: wanted, url });
    });
  });
  return {
    isPhoto,
    url: computed(() => (!isPhoto() ? builtIn() : read()?.name === name() ? (read()?.url ?? null) : null)),
    fallBack: () => read.set({ name: name(), url: null }),
  };
}
