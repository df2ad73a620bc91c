import {X509Certificate} from 'node:crypto';
import {readFileSync} from 'node:fs';

import {generateServiceProviderMetadata, SAML, SamlStatusError, ValidateInResponseTo} from '@node-saml/node-saml';
import {z} from 'zod';

import {getProviderPrefix} from '#settings/provider_schema';
import {StartupError} from '#utils/startup_error';

import {buildProfile} from './attributes.ts';
import {createDeclinedError} from './errors.ts';
import {createSamlCache} from './saml_cache.ts';

import type {Database} from '#database/database';
import type {SamlSettings} from '#settings/provider_schema';
import type {AuthorizationRequest, ExternalProfile, SsoProvider} from './types.ts';
import type {GenerateServiceProviderMetadataParams, Profile} from '@node-saml/node-saml';

const CLOCK_SKEW_MS = 60_000;
const TRANSIENT_NAME_ID_FORMAT = 'urn:oasis:names:tc:SAML:2.0:nameid-format:transient';
const CERTIFICATE_PATTERN = /-----BEGIN CERTIFICATE-----[^-]+-----END CERTIFICATE-----/g;

/** The parts of a verified assertion, in xml2js form, that node-saml does not enforce. */
const assertionSchema = z.object({
    Assertion: z.object({
        AuthnStatement: z.array(z.object({$: z.object({AuthnInstant: z.coerce.date()})})),
        Subject: z.tuple([z.object({
            SubjectConfirmation: z.array(z.object({SubjectConfirmationData: z.tuple([z.object({$: z.object({Recipient: z.string()})})])})),
        })]),
    }),
});

function readCertificates({id, CERT}: SamlSettings): string[] {
    try {
        const contents = readFileSync(CERT);
        return (contents.toString().match(CERTIFICATE_PATTERN) ?? [contents]).map((encoded) => new X509Certificate(encoded).toString());
    } catch (error) {
        throw new StartupError(`${getProviderPrefix(id)}CERT is invalid: cannot read a certificate from ${CERT}.`, {cause: error});
    }
}

/** SAML 2.0 Web Browser SSO, started by this server. Requests use the HTTP-Redirect binding and responses HTTP-POST. */
export class SamlProvider implements SsoProvider {
    readonly id: string;
    readonly name: string;
    readonly issuer: string;
    readonly #settings: SamlSettings;
    readonly #database: Database;
    readonly #certificates: string[];
    readonly #serviceProvider: GenerateServiceProviderMetadataParams;

    constructor(settings: SamlSettings, endpointUrl: string, database: Database) {
        this.id = settings.id;
        this.name = settings.NAME;
        this.issuer = `saml:${settings.ENTITY_ID}`;
        this.#settings = settings;
        this.#database = database;
        this.#certificates = readCertificates(settings);
        this.#serviceProvider = {
            issuer: `${endpointUrl}/metadata`,
            callbackUrl: `${endpointUrl}/callback`,
            identifierFormat: null,
            wantAssertionsSigned: true,
        };
    }

    generateMetadata(): string {
        return generateServiceProviderMetadata(this.#serviceProvider);
    }

    buildAuthorizationUrl(request: AuthorizationRequest): Promise<string> {
        return this.#createClient(request).getAuthorizeUrlAsync(request.state, {});
    }

    async verifyResponse({SAMLResponse = ''}: Record<string, string>, request: AuthorizationRequest): Promise<ExternalProfile> {
        const {profile} = await this.#createClient(request).validatePostResponseAsync({SAMLResponse}).catch((error: unknown) => {
            throw error instanceof SamlStatusError ? createDeclinedError(this.id, error) : error;
        });
        if (!profile) {
            throw new Error('The SAML response has no assertion');
        }

        this.#checkAssertion(profile, request);
        return buildProfile(this.#settings, this.#getSubject(profile), (name) => profile[name]);
    }

    #createClient({nonce, minAuthenticationTs}: AuthorizationRequest): SAML {
        // An XML ID cannot start with a digit or a hyphen.
        const requestId = `_${nonce}`;
        return new SAML({
            ...this.#serviceProvider,
            audience: this.#serviceProvider.issuer,
            entryPoint: this.#settings.SSO_URL,
            idpIssuer: this.#settings.ENTITY_ID,
            idpCert: this.#certificates,
            wantAuthnResponseSigned: false,
            disableRequestedAuthnContext: true,
            forceAuthn: minAuthenticationTs !== undefined,
            acceptedClockSkewMs: CLOCK_SKEW_MS,
            generateUniqueId: () => requestId,
            validateInResponseTo: ValidateInResponseTo.always,
            rejectReplayedAssertions: true,
            cacheProvider: createSamlCache(this.#database, requestId),
        });
    }

    #checkAssertion(profile: Profile, {minAuthenticationTs = 0}: AuthorizationRequest): void {
        const {AuthnStatement: statements, Subject: [subject]} = assertionSchema.parse(profile.getAssertion?.()).Assertion;
        const {callbackUrl} = this.#serviceProvider;
        if (!subject.SubjectConfirmation.some(({SubjectConfirmationData: [data]}) => data.$.Recipient === callbackUrl)) {
            throw new Error(`The Recipient of the assertion is not ${callbackUrl}`);
        }
        if (!statements.some((statement) => statement.$.AuthnInstant.getTime() + CLOCK_SKEW_MS >= minAuthenticationTs)) {
            throw new Error('The AuthnInstant of the assertion is earlier than the request, although ForceAuthn was set');
        }
    }

    #getSubject(profile: Profile): unknown {
        if (this.#settings.SUBJECT_ATTRIBUTE !== undefined) {
            return profile[this.#settings.SUBJECT_ATTRIBUTE];
        }
        if (profile.nameIDFormat === TRANSIENT_NAME_ID_FORMAT) {
            throw new Error(`The NameID is transient, so ${getProviderPrefix(this.id)}SUBJECT_ATTRIBUTE must be set`);
        }
        return profile.nameID;
    }
}
