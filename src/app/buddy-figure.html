<svg viewBox="0 0 120 140" aria-hidden="true">
  <ellipse cx="60" cy="134" rx="34" ry="5" fill="#00000018" />
  <g class="figure">
    @if (buddy() === 'fox') {
      <path class="limb" d="M76 126c26 4 42-14 37-42-14 4-18 18-37 24z" />
      <path class="light" d="M113 84c2 10 1 18-2 25-6-3-11-8-13-14 4-5 8-9 15-11" />
    }
    <path class="limb arm left" d="M38 88c-9 2-16 16-14 23s11 5 14-1 9-20 0-22" />
    <path class="limb arm right" d="M82 88c9 2 16 16 14 23s-11 5-14-1-9-20 0-22" />
    <path class="fur" d="M60 78c20 0 28 18 28 34 0 15-12 20-28 20s-28-5-28-20c0-16 8-34 28-34" />
    <ellipse class="light" cx="60" cy="112" rx="16" ry="16" />
    <ellipse class="limb" cx="42" cy="129" rx="12" ry="7" />
    <ellipse class="limb" cx="78" cy="129" rx="12" ry="7" />
    <g class="head">
      @switch (buddy()) {
        @case ('bunny') {
          <path class="fur" d="M40 44C28 26 30 3 41 3s16 20 13 39zM80 44C92 26 90 3 79 3S63 23 66 42z" />
          <path fill="#f6b9cd" d="M43 36c-6-11-6-25-2-25s8 12 7 24zM77 36c6-11 6-25 2-25s-8 12-7 24z" />
        }
        @case ('bear') {
          <path
            class="fur"
            d="M20 38a13 13 0 1 1 26 0 13 13 0 0 1-26 0M74 38a13 13 0 1 1 26 0 13 13 0 0 1-26 0"
          />
          <path class="light" d="M27 38a6 6 0 1 1 12 0 6 6 0 0 1-12 0M81 38a6 6 0 1 1 12 0 6 6 0 0 1-12 0" />
        }
        @case ('fox') {
          <path
            class="fur"
            d="M27 54c-5-14-5-28-1-37 12 2 22 10 28 20zM93 54c5-14 5-28 1-37-12 2-22 10-28 20z"
          />
          <path
            fill="#7a4b3a"
            d="M31 42c-2-6-2-12-1-17 5 2 10 5 13 10zM89 42c2-6 2-12 1-17-5 2-10 5-13 10z"
          />
        }
      }
      <path class="fur" d="M60 33c23 0 37 15 37 32 0 18-17 26-37 26s-37-8-37-26c0-17 14-32 37-32" />
      @if (buddy() === 'fox') {
        <path class="light" d="M23 66c12-4 28 0 37 6 9-6 25-10 37-6-1 17-17 25-37 25S24 83 23 66" />
      } @else {
        <ellipse class="light" cx="60" cy="75" rx="15" ry="12" />
      }
      <path
        fill="#f59bb4"
        opacity=".6"
        d="M29 73a6 4 0 1 1 12 0 6 4 0 0 1-12 0M79 73a6 4 0 1 1 12 0 6 4 0 0 1-12 0"
      />
      <path class="dark" d="M55.5 69q4.5-2.5 9 0-1 4.5-4.5 4.500T55.5 69" />
      @switch (pose()) {
        @case ('wait') {
          <path
            class="dark"
            d="M41 61a4 4.5 0 1 1 8 0 4 4.5 0 0 1-8 0M71 61a4 4.5 0 1 1 8 0 4 4.5 0 0 1-8 0"
          />
          <path stroke="#fff" stroke-width="2.6" stroke-linecap="round" d="M46.3 59.300h.1m29.9 0h.1" />
          <path class="line" d="M53 77q7 6 14 0" />
        }
        @case ('cheer') {
          <path class="line" d="M40 62q5-7 10 0m20 0q5-7 10 0" />
          <path class="dark" d="M52 76h16c0 13-16 13-16 0" />
          <path fill="#f59bb4" d="M55.5 83q4.5-4 9 0-4.5 4.5-9 0" />
        }
        @case ('rest') {
          <path class="line" d="M40 61q5 6 10 0m20 0q5 6 10 0M56 78q4 3 8 0" />
        }
      }
    </g>
  </g>
</svg>
