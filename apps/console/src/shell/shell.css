.shell {
  display: grid;
  grid-template-columns: 15rem minmax(0, 1fr);
  min-height: 100vh;
}

.shell > header {
  padding: 20px 12px;
  border-right: 1px solid var(--border);
  background: var(--card);
}

.shell > main {
  max-width: 80rem;
  padding: 28px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 0 12px;
  font-weight: 600;
}

.shell nav {
  display: flex;
  flex-direction: column;
}

.shell nav a {
  display: flex;
  align-items: center;
  min-height: 48px;
  padding: 0 12px;
  border-radius: 12px;
  color: var(--secondary);
  text-decoration: none;
}

.shell nav a:hover {
  background: var(--well);
}

.shell nav a.active {
  background: var(--tint);
  color: var(--deep);
}

.account {
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

.account p {
  width: 100%;
  padding: 0 12px;
}

.account .button {
  padding: 8px 12px;
  background: none;
}

.sign-in {
  max-width: 26rem;
  margin: 10vh auto 0;
  padding: 20px;
}

.sign-in .brand {
  padding: 0;
}

.sign-in form .button {
  flex: 1;
}

@media (width < 50rem) {
  .shell {
    grid-template: auto 1fr / minmax(0, 1fr);
  }

  .shell > header {
    flex-flow: row wrap;
    justify-content: space-between;
    gap: 4px;
    padding: 8px 4px;
  }

  .shell nav {
    flex-direction: row;
    order: 1;
    width: 100%;
    overflow-x: auto;
    white-space: nowrap;
  }

  .account {
    gap: 0;
    padding: 0;
    border: 0;
  }

  .account p {
    width: auto;
  }

  .shell > main {
    padding: 20px 12px;
  }
}
