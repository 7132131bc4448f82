@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Phones draw scroll indicators over the content, not beside it. */
* {
  scrollbar-width: none;
}

/* A phone's defaults: text shrinks only if its style says so, and then past its longest word. */
:where([dir='auto']) {
  flex-shrink: 0;
  min-width: 0;
}
