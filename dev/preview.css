:root {
    color-scheme: dark;
    background: #08090b;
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

.panel {
    color: #f2f4f7;
    font:
        14px/1.4 Roboto,
        system-ui,
        sans-serif;

    h1 {
        margin: 0;
        font-size: 20px;
    }
    h2 {
        margin: 0;
        font-size: 14px;
        color: #3ccfb4;
    }
    p {
        margin: 0;
        color: #a9b0ba;
    }
    a {
        color: #3ccfb4;
    }
    section {
        display: grid;
        gap: 8px;
    }
    label,
    form,
    footer,
    .buttons {
        display: flex;
        flex-grow: 1;
        align-items: center;
        justify-content: space-between;
        gap: 8px;
    }
    select,
    input,
    button {
        box-sizing: border-box;
        height: 32px;
        padding: 0 10px;
        border: 0;
        border-radius: 8px;
        background: #23272e;
        color: inherit;
        font: inherit;
    }
    select {
        width: 170px;
    }
    input {
        width: 150px;
    }
    button {
        cursor: pointer;
        background: #32363c;
    }
    .buttons button {
        flex-grow: 1;
    }
    output {
        padding: 10px;
        border-radius: 8px;
        background: #16181d;
        font: 12px/1.5 monospace;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
    }
}

.controls {
    display: grid;
    align-content: start;
    gap: 20px;
    box-sizing: border-box;
    overflow-y: auto;
}

@media (width >= 900px) {
    .preview {
        align-items: center;
        gap: 56px;
    }
    .phone {
        flex: none;
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 8px solid #32363c;
        border-radius: 36px;
    }
    .controls {
        width: 320px;
        max-height: calc(100vh - 32px);
    }
    .fold {
        display: none;
    }
}

@media (width < 900px) {
    .panel {
        position: fixed;
        inset: 0 0 0 auto;
        z-index: 1;
    }
    .panel .fold {
        position: absolute;
        top: 25%;
        right: 100%;
        width: 12px;
        height: 56px;
        padding: 0;
        border-radius: 8px 0 0 8px;
    }
    .controls {
        width: min(340px, 100vw - 24px);
        height: 100%;
        padding: 16px;
        background: #08090b;
    }
    .panel:not(.open) .controls {
        display: none;
    }
}
