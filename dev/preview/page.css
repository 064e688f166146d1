html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: light-dark(#f5f8fa, #0f1419);
  font-family: Inter-Regular, sans-serif;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: clip;
}
