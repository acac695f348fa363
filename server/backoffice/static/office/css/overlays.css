/* Dialogs, toasts and the account menu. */

.dialog {
  max-width: none;
  max-height: none;
  padding: 0;
  border: 0;
  border-radius: var(--radius-large);
  color: inherit;
  box-shadow: var(--shadow);
}

.dialog::backdrop {
  background: rgb(13 33 62 / 50%);
}

.dialog-form {
  display: flex;
  flex-direction: column;
  width: 560px;
  max-width: 94vw;
  max-height: 92vh;
}

.dialog-form.narrow {
  width: 440px;
}

.dialog-form.wide {
  width: 760px;
}

.dialog-header {
  padding: 20px 64px 12px 24px;
}

.dialog-header h2 {
  font-size: 1.25rem;
  font-weight: 700;
}

.dialog-close {
  position: absolute;
  top: 16px;
  right: 16px;
  color: var(--text-secondary);
}

.dialog-body {
  padding: 4px 24px 24px;
  overflow-y: auto;
}

.dialog-body > * {
  flex: none;
}

.dialog-error {
  margin: 0 24px 16px;
}

.dialog-footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 12px;
  padding: 16px 24px;
  border-top: 1px solid var(--divider);
}

.dialog-footer .button {
  white-space: normal;
}

.dialog-footer .button.danger:last-child {
  background: var(--danger);
  color: var(--surface);
}

.dialog-footer .button.danger:last-child:hover {
  background: var(--danger-dark);
}

.confirmation-question {
  padding: 24px;
  font-size: 1.0625rem;
}

.toasts {
  position: fixed;
  inset: auto 0 24px var(--sidebar-width);
  display: grid;
  justify-items: center;
  gap: 8px;
  pointer-events: none;
}

.toast {
  max-width: 640px;
  padding: 14px 20px;
  border-radius: var(--radius);
  background: var(--text);
  color: var(--surface);
  font-weight: 500;
  box-shadow: var(--shadow);
}

.toast.error {
  background: var(--danger);
}

.account-menu {
  inset: auto auto 68px 12px;
  min-width: 208px;
  max-width: 300px;
  padding: 6px;
  border: 0;
  border-radius: var(--radius);
  color: var(--text);
  box-shadow: var(--shadow);
}

.account-menu p {
  margin-bottom: 6px;
  padding: 8px 10px 12px;
  border-bottom: 1px solid var(--divider);
}

.account-menu button {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 10px;
  border-radius: var(--radius-small);
}

.account-menu button:hover {
  background: var(--background);
}

.account-menu i {
  width: 20px;
  color: var(--primary);
}
