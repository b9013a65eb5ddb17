/* The stack hides a covered screen with display: none, which throws its layout away. This hides it and keeps that. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* Every view is a layer of its own, and each tap is tested against them all. Those inside a button need none. */
button :not(.absolute, .relative) {
  position: static;
  z-index: auto;
}
