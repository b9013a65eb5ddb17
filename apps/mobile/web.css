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

/* Text, as React Native sets it. */
:where(span) {
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
  line-height: normal;
  overflow-wrap: break-word;
  text-align: start;
}
:where(:not(span) > span) {
  white-space: pre-wrap;
}
