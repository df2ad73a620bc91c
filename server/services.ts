import {LastSeenTracker} from '#accounts/last_seen';
import {Logins} from '#accounts/logins';
import {pinServerName} from '#accounts/server_identity';
import {Sessions} from '#accounts/sessions';
import {UserDirectory} from '#accounts/user_directory';
import {Users} from '#accounts/users';
import {openDatabase} from '#database/database';
import {NotificationListener} from '#database/notification_listener';
import {loadSigningKey} from '#federation/keys/signing_key_store';
import {RateLimiter} from '#rate_limits/rate_limiter';
import {Stream} from '#stream/stream';
import {Shutdown} from '#utils/shutdown';

import type {Settings} from '#settings/schema';
import type {Logger} from 'pino';

/** What an entry point passes in. */
export type ServerDependencies = {
    settings: Settings;
    logger: Logger;
};

async function createInfrastructure(dependencies: ServerDependencies, resources: AsyncDisposableStack) {
    const {settings, logger} = dependencies;
    const database = await openDatabase(settings, logger);
    resources.defer(() => database.close());
    await pinServerName(database, settings.serverName);

    const notifications = new NotificationListener({database, logger});
    await notifications.start();
    resources.defer(() => notifications.stop());

    const stream = new Stream({database, logger});
    resources.defer(() => stream.stop());
    await stream.start();

    const signingKey = await loadSigningKey(database, settings.serverName);
    const rateLimiter = new RateLimiter(settings.rateLimitFactor);
    return {...dependencies, database, notifications, stream, signingKey, rateLimiter, shutdown: new Shutdown()};
}

export type Infrastructure = Awaited<ReturnType<typeof createInfrastructure>>;

/** Constructs the services in dependency order. Disposing of `resources` stops them in reverse order. */
export async function createServices(dependencies: ServerDependencies, resources: AsyncDisposableStack) {
    const infrastructure = await createInfrastructure(dependencies, resources);
    const users = new Users(infrastructure);

    const sessions = new Sessions(infrastructure);
    await sessions.subscribeToChanges(infrastructure.notifications);
    const lastSeen = new LastSeenTracker(infrastructure);
    resources.defer(() => lastSeen.stop());

    return {
        ...infrastructure,
        users,
        sessions,
        lastSeen,
        logins: new Logins({...infrastructure, sessions}),
        userDirectory: new UserDirectory(infrastructure),
    };
}

export type Services = Awaited<ReturnType<typeof createServices>>;
