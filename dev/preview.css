:root {
    --page: #08090b;
    --ground: #16181d;
    --surface: #23272e;
    --raised: #32363c;
    --text: #f2f4f7;
    --muted: #a9b0ba;
    --accent: #3ccfb4;
    --on-accent: #06251f;
    --wallpaper: linear-gradient(160deg, #3a4a63, #2c3a4b);

    color-scheme: dark;
    background: var(--page);
}

.preview {
    display: flex;
    flex: 1;
    min-height: 0;
    justify-content: center;
}

.phone {
    display: flex;
    flex: 1;
    flex-direction: column;
    overflow: hidden;
}

:where(.launcher, .panel) {
    color: var(--text);
    font:
        14px/1.4 Roboto,
        system-ui,
        sans-serif;

    * {
        box-sizing: border-box;
        margin: 0;
    }
    button,
    input,
    select {
        padding: 0;
        border: 0;
        background: none;
        color: inherit;
        font: inherit;
        text-align: inherit;
    }
    button:enabled,
    summary {
        cursor: pointer;
    }
    button:active,
    button:disabled {
        opacity: 0.5;
    }
}

.launcher {
    display: grid;
    flex: 1;
    place-content: center;
    justify-items: center;
    gap: 24px;
    background: var(--wallpaper);

    button {
        display: grid;
        justify-items: center;
        gap: 6px;
    }
}

.panel {
    --control-width: 176px;

    h1 {
        font-size: 20px;
    }
    h2,
    summary {
        font-size: 14px;
        font-weight: 700;
        color: var(--accent);
    }
    :where(p) {
        color: var(--muted);
    }
    section {
        display: grid;
        grid-template-columns: 100%;
        gap: 8px;
    }
    label,
    footer,
    .beside,
    .buttons {
        display: flex;
        align-items: center;
        justify-content: space-between;
        gap: 8px;
    }
    select,
    input,
    .buttons button {
        height: 32px;
        padding: 0 10px;
        border-radius: 8px;
        background: var(--surface);
    }
    select,
    input {
        flex: none;
        width: var(--control-width);
    }
    ::placeholder {
        color: var(--muted);
    }
    .buttons {
        flex-wrap: wrap;

        span {
            width: calc(100% - var(--control-width) - 8px);
        }
        input {
            flex: 100 1 0;
            min-width: 0;
        }
        button {
            flex-grow: 1;
            background: var(--raised);
            text-align: center;
        }
        button[aria-pressed='true'] {
            outline: 1px solid;
            color: var(--accent);
        }
    }
    details {
        border-top: 1px solid var(--surface);

        summary {
            padding: 8px 0;
        }
        section {
            padding-bottom: 12px;
        }
    }
    footer > * {
        color: var(--muted);
        text-decoration: underline;
    }
    output,
    pre {
        max-height: 160px;
        padding: 10px;
        overflow-y: auto;
        border-radius: 8px;
        background: var(--ground);
        font: 12px/1.5 monospace;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
    }
    pre {
        user-select: all;
    }
}

.columns,
.column {
    display: grid;
    grid-auto-columns: 100%;
    align-content: start;
    gap: 20px 36px;
}

@media (width < 1180px) {
    .column {
        display: contents;
    }
    .panel footer {
        order: 1;
    }
}

.columns {
    overflow-y: auto;
}

@media (width >= 900px) {
    .preview {
        align-items: center;
        gap: 36px;
    }
    .phone {
        flex: none;
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 8px solid var(--raised);
        border-radius: 36px;
    }
    .columns {
        grid-template-columns: 340px;
        height: min(860px, 100vh - 32px);
        padding: 4px;
    }
    .fold {
        display: none;
    }
}

@media (width >= 1180px) {
    .columns {
        grid-template: 100% / 318px 348px;
        gap: 28px;
        padding: 0;
    }
    .column {
        padding: 4px;
        overflow-y: auto;
    }
}

@media (width < 900px) {
    .panel {
        position: fixed;
        inset: 0 0 0 auto;
        z-index: 1;
    }
    .fold {
        position: absolute;
        top: 25%;
        right: 100%;
        width: 12px;
        height: 56px;
        border-radius: 8px 0 0 8px;
        background: var(--raised);
    }
    .columns {
        width: min(372px, 100vw - 12px);
        height: 100%;
        padding: 16px;
        background: var(--page);
    }
    .panel:not(.open) .columns {
        display: none;
    }
}
