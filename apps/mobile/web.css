/* The stack hides a covered screen with display: none, which throws its layout away. This hides it and keeps that. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A view, as React Native lays it out. It is not positioned, since the browser would paint and hit-test each apart. */
:where(.view) {
  display: flex;
  flex-direction: column;
  flex-shrink: 0;
  align-content: flex-start;
  align-items: stretch;
  min-width: 0;
  min-height: 0;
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
