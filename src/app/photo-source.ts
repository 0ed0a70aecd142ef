import { computed, effect, inject, Injector, signal, type Signal } from '@angular/core';
import { noteError } from '../helpers/errors';
import type { Media } from '../helpers/media/media';

/** Once it is loaded, a photo that has been read before shows in the same frame as its words. */
let media: Media | undefined;

export interface PhotoSource {
  /** False without a photo, and once it turns out to be missing or damaged. */
  readonly isPhoto: Signal<boolean>;
  /** Null while the photo is being read, so that the built-in picture never flashes first. */
  readonly url: Signal<string | null>;
  fallBack(): void;
}

/** What an image shows: a photo, or else the built-in picture. Only a photo loads the code for files. */
export function photoSource(photo: () => string | null, builtIn: () => string): PhotoSource {
  const injector = inject(Injector);
  const name = computed(photo);
  const read = signal<{ name: string | null; url: string | null } | null>(null);
  const isPhoto = computed(() => !!name() && (read()?.name !== name() || !!read()?.url));
  effect(() => {
    const wanted = name();
    if (!wanted) return;
    const ready = media?.readyUrlOf(wanted);
    if (ready) return read.set({ name: wanted, url: ready });
    void import('../helpers/media/media')
      .then(({ Media }) => (media = injector.get(Media)).urlOf(wanted))
      .catch(noteError)
      .then((url) => {
        if (name() === wanted) read.set({ name: wanted, url: url ?? null });
      });
  });
  return {
    isPhoto,
    url: computed(() => (!isPhoto() ? builtIn() : read()?.name === name() ? (read()?.url ?? null) : null)),
    fallBack: () => read.set({ name: name(), url: null }),
  };
}
