.widgets {
    display: grid;
    grid-template-columns: 1fr 1fr;
    align-items: center;
    gap: 12px;
    padding: 12px;
    border-radius: 28px;
    background: var(--wallpaper);

    p {
        grid-area: 1 / 2;
        font-size: 12px;
        color: #d5dae0;
    }
}

.widget {
    position: relative;
    min-width: 0;
    height: 152px;

    &.medium {
        grid-column: span 2;
    }
    .face {
        display: flex;
        flex-direction: column;
        align-items: stretch;
        width: 100%;
        height: 100%;
        padding: 14px;
        border-radius: 20px;
        background: var(--ground);
        line-height: 1.25;
    }
    svg {
        flex: none;
        color: var(--ink);
    }
    strong,
    span {
        display: -webkit-box;
        flex: none;
        overflow: hidden;
        overflow-wrap: anywhere;
        -webkit-box-orient: vertical;
        -webkit-line-clamp: var(--lines, 1);
    }
    strong {
        font-size: 17px;
    }
    .summary,
    .networkLabel,
    .footnote {
        font-size: 12px;
        color: var(--muted);
    }
    &.small strong {
        --lines: 3;
        margin-top: auto;
    }
    .pill {
        position: absolute;
        right: 14px;
        bottom: 14px;
        min-width: 80px;
        height: 44px;
        padding: 0 14px;
        border-radius: 22px;
        background: var(--raised);
        font-weight: 500;
        text-align: center;
    }
}

.widgets.iphone {
    strong {
        color: var(--ink);
    }
    .medium {
        svg {
            position: absolute;
        }
        strong {
            margin: 0 0 4px 32px;
            line-height: 26px;
        }
        .summary {
            --lines: 2;
            margin-bottom: auto;
        }
        span:not(.summary) {
            margin-right: 92px;
        }
    }
    .turns-on {
        background: color-mix(in srgb, var(--accent) 16%, transparent);
        color: var(--accent);
    }
    .lock {
        --ink: var(--text);
        --muted: #d5dae0;
        height: auto;

        .face {
            padding: 8px;
            border-radius: 12px;
            background: #ffffff1a;
            font-size: 13px;
        }
        svg {
            position: absolute;
        }
        strong {
            --lines: 2;
            margin-left: 20px;
            font-size: 14px;
        }
    }
}

.widgets.android {
    span {
        font-size: 13px;
        color: var(--muted);
    }
    .medium {
        height: auto;

        .face {
            justify-content: center;
            min-height: 80px;
            padding: 8px 102px 8px 48px;
        }
        svg {
            position: absolute;
            left: 14px;
        }
        strong {
            --lines: 2;
        }
        .pill {
            bottom: calc(50% - 22px);
        }
    }
}

/* The real widgets shrink a name to fit. At this size, the longest preset's fits. */
.widgets .widget.small span {
    font-size: 12px;
}

/* An icon beside two lines. */
.panel .toggle,
.notification .face {
    display: grid;
    grid-template-columns: auto 1fr;
    align-items: center;
    column-gap: 10px;
    line-height: 1.3;
    overflow-wrap: anywhere;

    > :first-child {
        grid-row: span 2;
    }
    span {
        font-size: 13px;
        opacity: 0.8;
    }
}

.panel .toggle {
    width: 200px;
    padding: 8px 16px 8px 8px;
    border-radius: 28px;
    background: var(--raised);

    svg {
        box-sizing: content-box;
        padding: 8px;
        border-radius: 50%;
    }
    &.iphone svg {
        background: #ffffff1a;
    }
    &.iphone[aria-pressed='true'] svg,
    &.android[aria-pressed='true'] {
        background: var(--accent);
        color: var(--on-accent);
    }
}

.notification {
    border-radius: 20px;
    background: var(--surface);

    .face {
        width: 100%;
        padding: 12px;
    }
    .action {
        margin: -8px 0 4px 46px;
        padding: 8px 12px;
        font-weight: 500;
        color: var(--accent);
    }
}
