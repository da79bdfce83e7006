/* What React Native's parts look like before any style. In a layer, so that every style wins over it. */
@layer plain {
  .view {
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-content: flex-start;
    box-sizing: border-box;
    min-width: 0;
    min-height: 0;
    border: 0 solid black;
  }
  .scrolling {
    position: relative;
    flex: 1 1 auto;
    overflow: hidden auto;
    will-change: scroll-position;
  }
  .button {
    position: relative;
    align-items: stretch;
    margin: 0;
    padding: 0;
    background-color: transparent;
    cursor: pointer;
    touch-action: manipulation;
  }
  .button:disabled {
    pointer-events: none;
  }
  .dimming:active {
    opacity: 0.6;
  }
  .text {
    box-sizing: border-box;
    border: 0 solid black;
    font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
    text-align: start;
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }
  .one-line,
  .clamped {
    min-width: 0;
    max-width: 100%;
    overflow: clip;
    text-overflow: ellipsis;
  }
  .one-line,
  .one-line > .text {
    white-space: pre;
  }
  .clamped {
    display: -webkit-box;
    -webkit-box-orient: vertical;
  }
}
