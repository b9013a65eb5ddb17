/* The stack hides a covered screen with display: none, which throws its layout away. This hides it and keeps that. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}
