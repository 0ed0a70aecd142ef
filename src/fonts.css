/* Andika Bold. A subset is fetched only when a screen uses its letters. */
@font-face {
  font-family: Andika;
  font-weight: 700;
  font-display: swap;
  src: url(fonts/andika-cyrillic.woff2);
  unicode-range: U+0301, U+0400-045F, U+0490-0491, U+04B0-04B1, U+2116;
}

@font-face {
  font-family: Andika;
  font-weight: 700;
  font-display: swap;
  src: url(fonts/andika-vietnamese.woff2);
  unicode-range:
    U+0102-0103, U+0110-0111, U+0128-0129, U+0168-0169, U+01A0-01A1, U+01AF-01B0, U+0300-0301, U+0303-0304,
    U+0308-0309, U+0323, U+0329, U+1EA0-1EF9, U+20AB;
}

@font-face {
  font-family: Andika;
  font-weight: 700;
  font-display: swap;
  src: url(fonts/andika-latin-ext.woff2);
  unicode-range:
    U+0100-02BA, U+02BD-02C5, U+02C7-02CC, U+02CE-02D7, U+02DD-02FF, U+0304, U+0308, U+0329, U+1D00-1DBF,
    U+1E00-1E9F, U+1EF2-1EFF, U+2020, U+20A0-20AB, U+20AD-20C0, U+2113, U+2C60-2C7F, U+A720-A7FF;
}

@font-face {
  font-family: Andika;
  font-weight: 700;
  font-display: swap;
  src: url(fonts/andika-latin.woff2);
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC, U+0304, U+0308, U+0329,
    U+2000-206F, U+20AC, U+2122, U+2191, U+2193, U+2212, U+2215, U+FEFF, U+FFFD;
}

/* Barlow SemiBold, for the Older look. It stands in for bold. */
@font-face {
  font-family: Barlow;
  font-weight: 700;
  font-display: swap;
  src: url(fonts/barlow-vietnamese.woff2);
  unicode-range:
    U+0102-0103, U+0110-0111, U+0128-0129, U+0168-0169, U+01A0-01A1, U+01AF-01B0, U+0300-0301, U+0303-0304,
    U+0308-0309, U+0323, U+0329, U+1EA0-1EF9, U+20AB;
}

@font-face {
  font-family: Barlow;
  font-weight: 700;
  font-display: swap;
  src: url(fonts/barlow-latin-ext.woff2);
  unicode-range:
    U+0100-02BA, U+02BD-02C5, U+02C7-02CC, U+02CE-02D7, U+02DD-02FF, U+0304, U+0308, U+0329, U+1D00-1DBF,
    U+1E00-1E9F, U+1EF2-1EFF, U+2020, U+20A0-20AB, U+20AD-20C0, U+2113, U+2C60-2C7F, U+A720-A7FF;
}

@font-face {
  font-family: Barlow;
  font-weight: 700;
  font-display: swap;
  src: url(fonts/barlow-latin.woff2);
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC, U+0304, U+0308, U+0329,
    U+2000-206F, U+20AC, U+2122, U+2191, U+2193, U+2212, U+2215, U+FEFF, U+FFFD;
}

/* Baloo Bhaijaan SemiBold, for Arabic in both looks. Its range leaves out direction marks, which any language uses. */
@font-face {
  font-family: Andika;
  font-weight: 700;
  font-display: swap;
  src: url(fonts/baloo-arabic.woff2);
  unicode-range: U+0600-06FF, U+0750-077F, U+FB50-FDFF, U+FE70-FEFC;
}

@font-face {
  font-family: Barlow;
  font-weight: 700;
  font-display: swap;
  src: url(fonts/baloo-arabic.woff2);
  unicode-range: U+0600-06FF, U+0750-077F, U+FB50-FDFF, U+FE70-FEFC;
}
