import AppIcon from './AppIcon';

export default function Notifications({ phone }) {
    const notifications = phone.notifications();

    function open({ id }) {
        phone.dismissNotification(id);
        phone.openHome();
    }

    return (
        <section aria-label="Notifications" className={notifications.length === 0 ? 'beside' : undefined}>
            <h2>Notifications</h2>
            {notifications.length === 0 && (
                <p>{phone.memory.notifications === 'granted' ? 'None' : 'None, and not allowed'}</p>
            )}
            {notifications.map(notification => (
                <div key={notification.id} className="notification">
                    <button className="face" onClick={() => open(notification)}>
                        <AppIcon size={36} />
                        <strong>{notification.title}</strong>
                        <span>{notification.body}</span>
                    </button>
                    {notification.button && (
                        <button className="action" onClick={() => phone.runAction('turnOn')}>
                            {notification.button}
                        </button>
                    )}
                </div>
            ))}
        </section>
    );
}
