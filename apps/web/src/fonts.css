/* Each weight is a family of its own, under the name that phones know it by. */

/* Until Barlow arrives the browser would fall back on a serif. */
@font-face {
  font-family: 'Barlow-Regular';
  src: local('Roboto'), local('Helvetica Neue'), local('Arial'), local('Liberation Sans');
}

@font-face {
  font-family: 'Barlow-SemiBold';
  src:
    local('Roboto Bold'), local('Helvetica Neue Bold'), local('Arial Bold'),
    local('Liberation Sans Bold');
}

@font-face {
  font-family: 'BarlowSemiCondensed-Bold';
  src:
    local('Roboto Bold'), local('Helvetica Neue Bold'), local('Arial Bold'),
    local('Liberation Sans Bold');
}

@font-face {
  font-family: 'Barlow-Regular';
  font-display: swap;
  src: url('@fontsource/barlow/files/barlow-latin-ext-400-normal.woff2') format('woff2');
  unicode-range:
    U+0100-02BA, U+02BD-02C5, U+02C7-02CC, U+02CE-02D7, U+02DD-02FF, U+1E00-1E9F, U+1EF2-1EFF;
}

@font-face {
  font-family: 'Barlow-Regular';
  font-display: swap;
  src: url('@fontsource/barlow/files/barlow-latin-400-normal.woff2') format('woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC, U+2000-206F, U+20AC,
    U+2122, U+2191, U+2193, U+2212, U+2215;
}

@font-face {
  font-family: 'Barlow-SemiBold';
  font-display: swap;
  src: url('@fontsource/barlow/files/barlow-latin-ext-600-normal.woff2') format('woff2');
  unicode-range:
    U+0100-02BA, U+02BD-02C5, U+02C7-02CC, U+02CE-02D7, U+02DD-02FF, U+1E00-1E9F, U+1EF2-1EFF;
}

@font-face {
  font-family: 'Barlow-SemiBold';
  font-display: swap;
  src: url('@fontsource/barlow/files/barlow-latin-600-normal.woff2') format('woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC, U+2000-206F, U+20AC,
    U+2122, U+2191, U+2193, U+2212, U+2215;
}

@font-face {
  font-family: 'BarlowSemiCondensed-Bold';
  font-display: swap;
  src: url('@fontsource/barlow-semi-condensed/files/barlow-semi-condensed-latin-ext-700-normal.woff2')
    format('woff2');
  unicode-range:
    U+0100-02BA, U+02BD-02C5, U+02C7-02CC, U+02CE-02D7, U+02DD-02FF, U+1E00-1E9F, U+1EF2-1EFF;
}

@font-face {
  font-family: 'BarlowSemiCondensed-Bold';
  font-display: swap;
  src: url('@fontsource/barlow-semi-condensed/files/barlow-semi-condensed-latin-700-normal.woff2')
    format('woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC, U+2000-206F, U+20AC,
    U+2122, U+2191, U+2193, U+2212, U+2215;
}
