/* The router hides a covered screen with `display: none`, where a list would measure as empty and lose its place, and
   leaves other tabs within the keyboard's reach. Both stay laid out here, unseen. */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
  display: flex !important;
  content-visibility: hidden;
}

/* Laid out as a `View` is, unless a class says otherwise. */
:where(.link-area) {
  display: flex;
  flex-direction: column;
}

:root {
  color-scheme: light dark;
  background: rgb(var(--paper));
}
