// Generated from server/openapi.json by `npm run generate:api`.
export interface paths {
    "/me/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Export */
        get: operations["download_export"];
        put?: never;
        /** Create Export Ticket */
        post: operations["create_export_ticket"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/deletion": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Preview Deletion */
        get: operations["preview_deletion"];
        put?: never;
        /** Delete Account */
        post: operations["delete_account"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/appointments/reassign": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Reassign Appointments
         * @description Skips an appointment that is not scheduled, or whose clinician is a current member.
         */
        post: operations["reassign_appointments"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/audit": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Audit Entries */
        get: operations["list_audit_entries"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/audit/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Export Audit Entries */
        post: operations["export_audit_entries"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Request Code */
        post: operations["request_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Code */
        post: operations["verify_code"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Verify Password */
        post: operations["verify_password"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Set Password
         * @description Needs a fresh code: a stolen token must not give access that outlives its revocation.
         */
        put: operations["set_password"];
        post?: never;
        /** Remove Password */
        delete: operations["remove_password"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/session/renew": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Renew Token */
        post: operations["renew_token"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/session": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Sign Out */
        delete: operations["sign_out"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Devices */
        get: operations["list_devices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me/devices/{deviceId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke Device */
        delete: operations["revoke_device"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/codes/icd10/search": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Search Icd Codes
         * @description POST, because the search text describes a patient and must stay out of URLs.
         */
        post: operations["search_icd_codes"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/documents/{document_id}/file": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download Document File */
        get: operations["download_document_file"];
        /** Upload Document File */
        put: operations["upload_document_file"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/notes/draft": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Draft Note */
        post: operations["draft_note"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/geocode": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Geocode Address */
        post: operations["geocode_address"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Health
         * @description The process is running.
         */
        get: operations["get_health"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/ready": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Get Readiness
         * @description The database answers and has this version's schema.
         */
        get: operations["get_readiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/patients/preview": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Preview Patient Import
         * @description Stores nothing: the import sends the file again.
         */
        post: operations["preview_patient_import"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/imports/patients": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Import Patients */
        post: operations["import_patients"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invite": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Invite Page */
        get: operations["get_invite_page"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Invites */
        get: operations["list_invites"];
        put?: never;
        /** Create Invite */
        post: operations["create_invite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept Invite */
        post: operations["accept_invite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/{inviteId}/revoke": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke Invite */
        post: operations["revoke_invite"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/threads": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Thread */
        post: operations["create_thread"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organizations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Create Organization */
        post: operations["create_organization"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organizations/current": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Organization */
        patch: operations["update_organization"];
        trace?: never;
    };
    "/organizations/leave": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Leave Organization */
        post: operations["leave_organization"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organizations/members/{userId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove Member */
        delete: operations["remove_member"];
        options?: never;
        head?: never;
        /** Change Member Role */
        patch: operations["change_member_role"];
        trace?: never;
    };
    "/organizations/quarantine": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List Quarantine */
        get: operations["list_quarantine"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organizations/quarantine/{itemId}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Accept Quarantined Item */
        post: operations["accept_quarantined_item"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/organizations/quarantine/{itemId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Discard Quarantined Item */
        delete: operations["discard_quarantined_item"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/routes/legs": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Plan Legs */
        post: operations["plan_legs"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/routes/optimize": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Optimize Day */
        post: operations["optimize_day"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/subscription": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Subscription */
        get: operations["get_subscription"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/push": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Push Outbox */
        post: operations["push_outbox"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync/pull": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Pull Records */
        get: operations["pull_records"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get Profile */
        get: operations["get_profile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        /** Update Profile */
        patch: operations["update_profile"];
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** Addendum */
        Addendum: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Noteid
             * Format: uuid
             */
            noteId: string;
            /**
             * Authorid
             * Format: uuid
             */
            authorId: string;
            /** Body */
            body: string;
            /**
             * Source
             * @default author
             * @enum {string}
             */
            source: "author" | "conflict";
            /**
             * Status
             * @default draft
             * @enum {string}
             */
            status: "draft" | "signed";
            /**
             * Signedat
             * @default null
             */
            signedAt: string | null;
            /**
             * Signername
             * @default null
             */
            signerName: string | null;
            /**
             * Signercredentials
             * @default null
             */
            signerCredentials: string | null;
        };
        /** Appointment */
        Appointment: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Patientid
             * Format: uuid
             */
            patientId: string;
            /**
             * Clinicianid
             * Format: uuid
             */
            clinicianId: string;
            /**
             * Start
             * Format: date-time
             */
            start: string;
            /** Durationmin */
            durationMin: number;
            /**
             * Fixedtime
             * @default false
             */
            fixedTime: boolean;
            /**
             * Sortindex
             * @default 0
             */
            sortIndex: number;
            /**
             * Type
             * @default routine
             * @enum {string}
             */
            type: "eval" | "routine" | "discharge" | "other";
            /**
             * Status
             * @default scheduled
             * @enum {string}
             */
            status: "scheduled" | "in_progress" | "completed" | "cancelled" | "missed";
            /**
             * Notes
             * @default
             */
            notes: string;
            /**
             * Seriesid
             * @default null
             */
            seriesId: string | null;
        };
        /** AuditEntry */
        AuditEntry: {
            /** Id */
            id: number;
            /**
             * Occurredat
             * Format: date-time
             */
            occurredAt: string;
            /**
             * Actorid
             * Format: uuid
             */
            actorId: string;
            /** Actorname */
            actorName: string | null;
            /**
             * Action
             * @enum {string}
             */
            action: "signed_in" | "device_revoked" | "password_changed" | "account_exported" | "account_deleted" | "organization_created" | "organization_updated" | "invite_created" | "invite_revoked" | "member_joined" | "member_left" | "member_removed" | "member_role_changed" | "quarantine_accepted" | "quarantine_discarded" | "record_written" | "record_signed" | "record_deleted" | "document_downloaded" | "audit_exported";
            /** Entity */
            entity: string | null;
            /** Recordid */
            recordId: string | null;
            /** Patientid */
            patientId: string | null;
        };
        /** AuditExportRequest */
        AuditExportRequest: {
            /**
             * Start
             * Format: date-time
             */
            start: string;
            /**
             * End
             * Format: date-time
             */
            end: string;
            /** Before */
            before?: number | null;
        };
        /** AuditPage */
        AuditPage: {
            /** Entries */
            entries: components["schemas"]["AuditEntry"][];
            /** Nextbefore */
            nextBefore: number | null;
        };
        /** Change */
        Change: {
            /**
             * Entity
             * @enum {string}
             */
            entity: "organization" | "member" | "patient" | "appointment" | "visit" | "note" | "addendum" | "document" | "trip" | "mileageRate" | "thread" | "message" | "threadRead" | "replacedEdit";
            /**
             * Recordid
             * Format: uuid
             */
            recordId: string;
            /**
             * Op
             * @enum {string}
             */
            op: "upsert" | "delete";
            /** Version */
            version: number;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /** Payload */
            payload: {
                [key: string]: unknown;
            } | null;
            /** Deletedat */
            deletedAt: string | null;
        };
        /** CodeRequest */
        CodeRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** CodeSearchRequest */
        CodeSearchRequest: {
            /** Text */
            text: string;
        };
        /** CodeSearchResponse */
        CodeSearchResponse: {
            /** Codes */
            codes: components["schemas"]["DiagnosisCode"][];
        };
        /** Coordinate */
        Coordinate: {
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
        };
        /** DeletionPreview */
        DeletionPreview: {
            /**
             * Organizationoutcome
             * @enum {string}
             */
            organizationOutcome: "none" | "kept" | "deleted" | "needs_admin";
        };
        /** DeletionRequest */
        DeletionRequest: {
            /** Code */
            code: string;
        };
        /** Device */
        Device: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Name */
            name: string;
            /**
             * Signedinat
             * Format: date-time
             */
            signedInAt: string;
            /**
             * Lastactiveat
             * Format: date-time
             */
            lastActiveAt: string;
            /** Iscurrent */
            isCurrent: boolean;
            /** Isexpired */
            isExpired: boolean;
        };
        /** DeviceList */
        DeviceList: {
            /** Devices */
            devices: components["schemas"]["Device"][];
        };
        /** DiagnosisCode */
        DiagnosisCode: {
            /** Code */
            code: string;
            /** Description */
            description: string;
        };
        /** Document */
        Document: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Patientid
             * Format: uuid
             */
            patientId: string;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /** Filename */
            fileName: string;
            /** Mime */
            mime: string;
            /** Sizebytes */
            sizeBytes: number;
            /**
             * Storageid
             * @default null
             */
            storageId: string | null;
            /**
             * Uploadedat
             * Format: date-time
             */
            uploadedAt: string;
        };
        /** DraftPendingResponse */
        DraftPendingResponse: {
            /** Retryafterseconds */
            retryAfterSeconds: number;
        };
        /** DraftRequest */
        DraftRequest: {
            /** Transcript */
            transcript: string;
            /**
             * Discipline
             * @enum {string}
             */
            discipline: "PT" | "OT" | "SLP" | "RN" | "SW" | "other";
        };
        /** DraftResponse */
        DraftResponse: {
            /** Subjective */
            subjective: string;
            /** Objective */
            objective: string;
            /** Assessment */
            assessment: string;
            /** Plan */
            plan: string;
            /**
             * Sentences
             * @default []
             */
            sentences: components["schemas"]["DraftSentence"][];
            /**
             * Reviewflags
             * @default []
             */
            reviewFlags: components["schemas"]["ReviewFlag"][];
        };
        /**
         * DraftSentence
         * @description A sentence of the draft, with the verbatim transcript text that it came from.
         */
        DraftSentence: {
            /**
             * Section
             * @enum {string}
             */
            section: "subjective" | "objective" | "assessment" | "plan";
            /** Text */
            text: string;
            /** Sourcetext */
            sourceText: string;
        };
        /** EntityPayloads */
        EntityPayloads: {
            organization: components["schemas"]["OrganizationRecord"];
            member: components["schemas"]["Member"];
            patient: components["schemas"]["Patient"];
            appointment: components["schemas"]["Appointment"];
            visit: components["schemas"]["Visit"];
            note: components["schemas"]["Note"];
            addendum: components["schemas"]["Addendum"];
            document: components["schemas"]["Document"];
            trip: components["schemas"]["Trip"];
            mileageRate: components["schemas"]["MileageRate"];
            thread: components["schemas"]["Thread"];
            message: components["schemas"]["Message"];
            threadRead: components["schemas"]["ThreadRead"];
            replacedEdit: components["schemas"]["ReplacedEdit"];
        };
        /** ErrorResponse */
        ErrorResponse: {
            /** Code */
            code: string;
            /** Message */
            message: string;
            /**
             * Fields
             * @default []
             */
            fields: components["schemas"]["FieldError"][];
        };
        /**
         * ExportTicket
         * @description A short-lived `token` for GET /me/export, which the phone opens in its browser.
         */
        ExportTicket: {
            /** Token */
            token: string;
        };
        /** FieldError */
        FieldError: {
            /** Field */
            field: string;
            /** Code */
            code: string;
        };
        /** GeocodeRequest */
        GeocodeRequest: {
            /** Address */
            address: string;
        };
        /** GeocodedPin */
        GeocodedPin: {
            /** Lat */
            lat: number;
            /** Lng */
            lng: number;
            /**
             * Precision
             * @enum {string}
             */
            precision: "house" | "street" | "zip" | "city";
        };
        /** HealthResponse */
        HealthResponse: {
            /** Status */
            status: string;
        };
        /** ImportColumn */
        ImportColumn: {
            /** Header */
            header: string;
            /** Field */
            field: ("fullName" | "firstName" | "lastName" | "dob" | "mrn" | "diagnosis" | "precautions" | "address" | "unit" | "city" | "state" | "zip" | "phone" | "payer") | null;
            /** Example */
            example: string;
        };
        /**
         * ImportPreview
         * @description Rows are read only when no field is missing and the date order is settled.
         */
        ImportPreview: {
            /** Columns */
            columns: components["schemas"]["ImportColumn"][];
            /**
             * Missingfields
             * @default []
             */
            missingFields: ("fullName" | "firstName" | "lastName" | "dob" | "mrn" | "diagnosis" | "precautions" | "address" | "unit" | "city" | "state" | "zip" | "phone" | "payer")[];
            /** Ambiguousdate */
            ambiguousDate: string | null;
            /** Dateorder */
            dateOrder: ("month_first" | "day_first") | null;
            /**
             * Newcount
             * @default 0
             */
            newCount: number;
            /**
             * Firstpatients
             * @default []
             */
            firstPatients: components["schemas"]["PatientDetails"][];
            /**
             * Problems
             * @default []
             */
            problems: components["schemas"]["SkippedRow"][];
            /**
             * Duplicates
             * @default []
             */
            duplicates: components["schemas"]["SkippedRow"][];
        };
        /** ImportResult */
        ImportResult: {
            /** Addedcount */
            addedCount: number;
        };
        /** InviteAccept */
        InviteAccept: {
            /** Code */
            code: string;
        };
        /** InviteCreate */
        InviteCreate: {
            /**
             * Email
             * Format: email
             */
            email: string;
        };
        /** InviteDetails */
        InviteDetails: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Email */
            email: string;
            /** Code */
            code: string;
            /**
             * Status
             * @enum {string}
             */
            status: "pending" | "accepted" | "revoked" | "expired";
            /**
             * Expiresat
             * Format: date-time
             */
            expiresAt: string;
            /**
             * Link
             * @description The code is the fragment, which browsers do not send, so no access log has it.
             */
            readonly link: string;
        };
        /** InviteList */
        InviteList: {
            /** Invites */
            invites: components["schemas"]["InviteDetails"][];
        };
        /**
         * Member
         * @description What colleagues see of a user. It outlives the membership, so past work keeps its name.
         */
        Member: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /**
             * Userid
             * Format: uuid
             */
            userId: string;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            /**
             * Discipline
             * @enum {string}
             */
            discipline: "PT" | "OT" | "SLP" | "RN" | "SW" | "other";
            /**
             * Role
             * @enum {string}
             */
            role: "admin" | "member" | "solo";
            /** Isactive */
            isActive: boolean;
        };
        /** MemberUpdate */
        MemberUpdate: {
            /**
             * Role
             * @enum {string}
             */
            role: "admin" | "member";
        };
        /** Message */
        Message: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Threadid
             * Format: uuid
             */
            threadId: string;
            /**
             * Senderid
             * Format: uuid
             */
            senderId: string;
            /**
             * Clientid
             * @default
             */
            clientId: string;
            /** Body */
            body: string;
            /**
             * Sentat
             * Format: date-time
             */
            sentAt: string;
        };
        /** MileageRate */
        MileageRate: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Year */
            year: number;
            /** Centspermile */
            centsPerMile: number;
            /**
             * Effectivedate
             * @default null
             */
            effectiveDate: string | null;
        };
        /** Note */
        Note: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Visitid
             * Format: uuid
             */
            visitId: string;
            /**
             * Authorid
             * Format: uuid
             */
            authorId: string;
            /**
             * Transcript
             * @default
             */
            transcript: string;
            /**
             * Subjective
             * @default
             */
            subjective: string;
            /**
             * Objective
             * @default
             */
            objective: string;
            /**
             * Assessment
             * @default
             */
            assessment: string;
            /**
             * Plan
             * @default
             */
            plan: string;
            /**
             * Status
             * @enum {string}
             */
            status: "recording" | "awaiting_ai" | "draft" | "signed";
            /**
             * Signedat
             * @default null
             */
            signedAt: string | null;
            /**
             * Signername
             * @default null
             */
            signerName: string | null;
            /**
             * Signercredentials
             * @default null
             */
            signerCredentials: string | null;
            /**
             * Cptcodes
             * @default null
             */
            cptCodes: string[] | null;
            /**
             * Icdcodes
             * @default null
             */
            icdCodes: string[] | null;
            /**
             * Recordedsec
             * @default 0
             */
            recordedSec: number;
            /**
             * Draftedlength
             * @default 0
             */
            draftedLength: number;
            /**
             * Isdraftmalformed
             * @default false
             */
            isDraftMalformed: boolean;
            /**
             * Sentences
             * @default []
             */
            sentences: components["schemas"]["NoteSentence"][];
            /**
             * Reviewflags
             * @default []
             */
            reviewFlags: components["schemas"]["NoteFlag"][];
            /**
             * Suggestions
             * @default []
             */
            suggestions: components["schemas"]["NoteSuggestion"][];
        };
        /**
         * NoteFlag
         * @description A review flag of the draft that the author has not dismissed.
         */
        NoteFlag: {
            /**
             * Reason
             * @enum {string}
             */
            reason: "number_not_in_transcript" | "side_not_in_transcript" | "negation_not_in_transcript" | "value_missing_from_draft" | "self_correction" | "ambiguous_number" | "negation_scope" | "implausible_vital" | "do_not_use_abbreviation";
            /** Section */
            section: ("subjective" | "objective" | "assessment" | "plan") | null;
            /** Sentence */
            sentence: string;
            /** Text */
            text: string;
        };
        /**
         * NoteSentence
         * @description A drafted sentence and the transcript text that it came from.
         */
        NoteSentence: {
            /** Text */
            text: string;
            /** Sourcetext */
            sourceText: string;
        };
        /**
         * NoteSuggestion
         * @description Text that arrived for a section after the author had typed in it.
         */
        NoteSuggestion: {
            /**
             * Section
             * @enum {string}
             */
            section: "subjective" | "objective" | "assessment" | "plan";
            /** Text */
            text: string;
        };
        /** OptimizedRoutes */
        OptimizedRoutes: {
            current: components["schemas"]["ScheduledRoute"];
            proposed: components["schemas"]["ScheduledRoute"];
        };
        /** OrganizationCreate */
        OrganizationCreate: {
            /** Name */
            name: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "agency" | "clinic" | "staffing" | "practice";
        };
        /** OrganizationRecord */
        OrganizationRecord: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /** Name */
            name: string;
            /**
             * Kind
             * @enum {string}
             */
            kind: "agency" | "clinic" | "staffing" | "practice";
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /** Billingdefault */
            billingDefault: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * OrganizationUpdate
         * @description An omitted or null field keeps its value.
         */
        OrganizationUpdate: {
            /** Name */
            name?: string | null;
            /** Kind */
            kind?: ("agency" | "clinic" | "staffing" | "practice") | null;
            /** Billingdefault */
            billingDefault?: boolean | null;
        };
        /** PasswordSignInRequest */
        PasswordSignInRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Devicename */
            deviceName?: string | null;
            /** Password */
            password: string;
        };
        /** PasswordUpdate */
        PasswordUpdate: {
            /** Code */
            code: string;
            /** Password */
            password: string;
        };
        /** Patient */
        Patient: {
            /** Firstname */
            firstName: string;
            /** Lastname */
            lastName: string;
            /**
             * Mrn
             * @default null
             */
            mrn: string | null;
            /**
             * Dob
             * Format: date
             */
            dob: string;
            /**
             * Diagnosis
             * @default
             */
            diagnosis: string;
            /**
             * Precautions
             * @default
             */
            precautions: string;
            /**
             * Address
             * @default
             */
            address: string;
            /**
             * City
             * @default
             */
            city: string;
            /**
             * Zip
             * @default
             */
            zip: string;
            /**
             * Phone
             * @default null
             */
            phone: string | null;
            /**
             * Payer
             * @default null
             */
            payer: string | null;
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Orgid
             * @default null
             */
            orgId: string | null;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /**
             * Lat
             * @default null
             */
            lat: number | null;
            /**
             * Lng
             * @default null
             */
            lng: number | null;
            /**
             * Pinprecision
             * @default null
             */
            pinPrecision: ("manual" | "house" | "street" | "zip" | "city" | "not_found") | null;
            /**
             * Deletedat
             * @default null
             */
            deletedAt: string | null;
        };
        /** PatientDetails */
        PatientDetails: {
            /** Firstname */
            firstName: string;
            /** Lastname */
            lastName: string;
            /** Mrn */
            mrn: string | null;
            /**
             * Dob
             * Format: date
             */
            dob: string;
            /**
             * Diagnosis
             * @default
             */
            diagnosis: string;
            /**
             * Precautions
             * @default
             */
            precautions: string;
            /**
             * Address
             * @default
             */
            address: string;
            /**
             * City
             * @default
             */
            city: string;
            /**
             * Zip
             * @default
             */
            zip: string;
            /** Phone */
            phone: string | null;
            /** Payer */
            payer: string | null;
        };
        /** PlanOffer */
        PlanOffer: {
            /**
             * Plan
             * @enum {string}
             */
            plan: "monthly" | "annual";
            /** Pricecents */
            priceCents: number;
            /** Currency */
            currency: string;
            /** Checkouturl */
            checkoutUrl: string | null;
        };
        /** PullResponse */
        PullResponse: {
            /** Changes */
            changes: components["schemas"]["Change"][];
            /** Cursor */
            cursor: string;
            /** Hasmore */
            hasMore: boolean;
            /**
             * Epoch
             * Format: uuid
             */
            epoch: string;
            /** Revokedscopes */
            revokedScopes: string[];
            /**
             * Remainingcount
             * @description An upper bound on the changes after this page.
             */
            remainingCount: number;
        };
        /** PushItem */
        PushItem: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Entity */
            entity: string;
            /**
             * Recordid
             * Format: uuid
             */
            recordId: string;
            /**
             * Op
             * @enum {string}
             */
            op: "upsert" | "delete";
            /** Payload */
            payload?: {
                [key: string]: unknown;
            } | null;
            /**
             * Baseversion
             * @description The edited version; 0 for a new record.
             */
            baseVersion?: number | null;
            /**
             * Ispartial
             * @description The payload holds only the fields changed since baseVersion. If the record has been edited since, the result is 412 and the client sends the whole payload.
             */
            isPartial?: boolean | null;
            /**
             * Isrecovery
             * @description A copy of a record acknowledged in an earlier epoch.
             */
            isRecovery?: boolean | null;
            /**
             * Orgid
             * @description The revoked organization that the record belongs to.
             */
            orgId?: string | null;
        };
        /** PushRequest */
        PushRequest: {
            /** Items */
            items: components["schemas"]["PushItem"][];
            /**
             * Epoch
             * @description The epoch of the base versions.
             */
            epoch?: string | null;
        };
        /** PushResponse */
        PushResponse: {
            /** Results */
            results: components["schemas"]["PushResult"][];
        };
        /**
         * PushResult
         * @description An item that lost has the current `payload`, or `deletedAt` if the record is deleted.
         */
        PushResult: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Status */
            status: number;
            /** Version */
            version: number | null;
            /** Scopeid */
            scopeId: string | null;
            /** Payload */
            payload: {
                [key: string]: unknown;
            } | null;
            /** Deletedat */
            deletedAt: string | null;
            error: components["schemas"]["ErrorResponse"] | null;
        };
        /** QuarantineEntry */
        QuarantineEntry: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Entity */
            entity: string;
            /** Authorname */
            authorName: string;
            /** Patientname */
            patientName: string | null;
            /** Payload */
            payload: {
                [key: string]: unknown;
            };
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * QuarantineList
         * @description The oldest entries. Later ones appear as these are reviewed.
         */
        QuarantineList: {
            /** Entries */
            entries: components["schemas"]["QuarantineEntry"][];
            /** Totalcount */
            totalCount: number;
        };
        /** Reassignment */
        Reassignment: {
            /** Appointmentids */
            appointmentIds: string[];
            /**
             * Clinicianid
             * Format: uuid
             */
            clinicianId: string;
        };
        /** ReassignmentResult */
        ReassignmentResult: {
            /** Reassignedcount */
            reassignedCount: number;
        };
        /** RenewedToken */
        RenewedToken: {
            /** Token */
            token: string;
        };
        /**
         * ReplacedEdit
         * @description An edit that lost to a concurrent one, kept in its author's scope.
         */
        ReplacedEdit: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Entity
             * @enum {string}
             */
            entity: "organization" | "member" | "patient" | "appointment" | "visit" | "note" | "addendum" | "document" | "trip" | "mileageRate" | "thread" | "message" | "threadRead" | "replacedEdit";
            /**
             * Recordid
             * Format: uuid
             */
            recordId: string;
            /**
             * Scopeid
             * Format: uuid
             */
            scopeId: string;
            /** Payload */
            payload: {
                [key: string]: unknown;
            };
        };
        /**
         * ReviewFlag
         * @description `text` is a verbatim substring of `sentence`, which is a verbatim substring of `section`.
         *
         *     For value_missing_from_draft, `section` is null and both strings are from the transcript.
         */
        ReviewFlag: {
            /**
             * Reason
             * @enum {string}
             */
            reason: "number_not_in_transcript" | "side_not_in_transcript" | "negation_not_in_transcript" | "value_missing_from_draft" | "self_correction" | "ambiguous_number" | "negation_scope" | "implausible_vital" | "do_not_use_abbreviation";
            /** Section */
            section: ("subjective" | "objective" | "assessment" | "plan") | null;
            /** Sentence */
            sentence: string;
            /** Text */
            text: string;
        };
        /**
         * RouteLeg
         * @description The drive to one stop that has coordinates.
         */
        RouteLeg: {
            /** Stopid */
            stopId: string;
            /** Driveseconds */
            driveSeconds: number;
            /** Trafficseconds */
            trafficSeconds: number;
            /** Distancemeters */
            distanceMeters: number;
            /** Shape */
            shape: components["schemas"]["Coordinate"][];
            /**
             * Source
             * @enum {string}
             */
            source: "estimate" | "valhalla";
        };
        /** RoutePlan */
        RoutePlan: {
            /** Driveseconds */
            driveSeconds: number;
            /** Distancemeters */
            distanceMeters: number;
            /** Legs */
            legs: components["schemas"]["RouteLeg"][];
            /**
             * Source
             * @enum {string}
             */
            source: "estimate" | "valhalla" | "mixed";
        };
        /** RouteRequest */
        RouteRequest: {
            origin: components["schemas"]["Coordinate"];
            /**
             * Departuretime
             * Format: date-time
             */
            departureTime: string;
            /** Stops */
            stops: components["schemas"]["RouteStop"][];
        };
        /** RouteStop */
        RouteStop: {
            /** Id */
            id: string;
            /** Lat */
            lat?: number | null;
            /** Lng */
            lng?: number | null;
            /**
             * Start
             * Format: date-time
             */
            start: string;
            /** Durationmin */
            durationMin: number;
            /**
             * Fixedtime
             * @default false
             */
            fixedTime?: boolean;
        };
        /** ScheduledRoute */
        ScheduledRoute: {
            /** Driveseconds */
            driveSeconds: number;
            /** Distancemeters */
            distanceMeters: number;
            /** Legs */
            legs: components["schemas"]["RouteLeg"][];
            /**
             * Source
             * @enum {string}
             */
            source: "estimate" | "valhalla" | "mixed";
            /** Stops */
            stops: components["schemas"]["ScheduledStop"][];
        };
        /** ScheduledStop */
        ScheduledStop: {
            /** Id */
            id: string;
            /** Start */
            start: string;
            /** Lateseconds */
            lateSeconds: number;
        };
        /** SignInResponse */
        SignInResponse: {
            /** Token */
            token: string;
            user: components["schemas"]["UserProfile"];
        };
        /** SkippedRow */
        SkippedRow: {
            /** Rownumber */
            rowNumber: number;
            /** Name */
            name: string;
            /** Reason */
            reason: ("missing" | "too_long" | "extra_cells" | "incomplete_name" | "rounded_number" | "date_serial" | "date_unreadable" | "date_impossible" | "date_future" | "date_too_old" | "year_ambiguous" | "mrn_conflict") | ("duplicate_in_caseload" | "duplicate_in_file");
            /** Field */
            field: ("fullName" | "firstName" | "lastName" | "dob" | "mrn" | "diagnosis" | "precautions" | "address" | "unit" | "city" | "state" | "zip" | "phone" | "payer") | null;
            /**
             * Value
             * @default
             */
            value: string;
        };
        /** Subscription */
        Subscription: {
            /**
             * Status
             * @enum {string}
             */
            status: "trial" | "active" | "expired";
            /** Plan */
            plan: ("monthly" | "annual") | null;
            /**
             * Trialendsat
             * Format: date-time
             */
            trialEndsAt: string;
            /** Renewsat */
            renewsAt: string | null;
            /** Offers */
            offers: components["schemas"]["PlanOffer"][];
            /** Manageurl */
            manageUrl: string | null;
            /** Instructions */
            instructions: string | null;
        };
        /** Thread */
        Thread: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Memberids */
            memberIds: string[];
            /** Title */
            title: string;
            /**
             * Lastmessageat
             * @default null
             */
            lastMessageAt: string | null;
        };
        /** ThreadCreate */
        ThreadCreate: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Memberids */
            memberIds: string[];
            /**
             * Title
             * @default
             */
            title?: string;
        };
        /** ThreadRead */
        ThreadRead: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Threadid
             * Format: uuid
             */
            threadId: string;
            /**
             * Lastreadat
             * Format: date-time
             */
            lastReadAt: string;
        };
        /** TimeCorrection */
        TimeCorrection: {
            /**
             * Phase
             * @enum {string}
             */
            phase: "traveling" | "on_site" | "documenting";
            /** Originalsec */
            originalSec: number;
            /** Correctedsec */
            correctedSec: number;
            /** Reason */
            reason: string;
            /**
             * Correctedat
             * Format: date-time
             */
            correctedAt: string;
        };
        /** Trip */
        Trip: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Ownerid
             * Format: uuid
             */
            ownerId: string;
            /**
             * Visitid
             * @default null
             */
            visitId: string | null;
            /**
             * Date
             * Format: date
             */
            date: string;
            /** Miles */
            miles: number;
            /**
             * Manual
             * @default false
             */
            manual: boolean;
            /**
             * Reason
             * @default null
             */
            reason: string | null;
            /**
             * Purpose
             * @default
             */
            purpose: string;
            /**
             * Category
             * @default business
             * @enum {string}
             */
            category: "business" | "commute" | "personal";
            /**
             * Measuredmiles
             * @default null
             */
            measuredMiles: number | null;
            /**
             * Destinationcity
             * @default
             */
            destinationCity: string;
            /**
             * Destinationzip
             * @default
             */
            destinationZip: string;
            /**
             * Startedat
             * @default null
             */
            startedAt: string | null;
            /**
             * Reviewreasons
             * @default []
             */
            reviewReasons: ("gap" | "mocked" | "approximate" | "no_location")[];
        };
        /** UserProfile */
        UserProfile: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /** Email */
            email: string;
            /** Displayname */
            displayName: string;
            /** Credentials */
            credentials: string;
            /**
             * Discipline
             * @enum {string}
             */
            discipline: "PT" | "OT" | "SLP" | "RN" | "SW" | "other";
            /** Orgid */
            orgId: string | null;
            /**
             * Role
             * @enum {string}
             */
            role: "admin" | "member" | "solo";
            /** Billingenabled */
            billingEnabled: boolean;
            /**
             * Theme
             * @enum {string}
             */
            theme: "system" | "light" | "dark";
            /**
             * Units
             * @enum {string}
             */
            units: "mi" | "km";
            /** Isfirstdrivecommute */
            isFirstDriveCommute: boolean;
            /** Haspassword */
            hasPassword: boolean;
            /** Isonboarded */
            isOnboarded: boolean;
            /**
             * Createdat
             * Format: date-time
             */
            createdAt: string;
        };
        /**
         * UserUpdate
         * @description An omitted or null field keeps its value.
         */
        UserUpdate: {
            /** Displayname */
            displayName?: string | null;
            /** Credentials */
            credentials?: string | null;
            /** Discipline */
            discipline?: ("PT" | "OT" | "SLP" | "RN" | "SW" | "other") | null;
            /** Billingenabled */
            billingEnabled?: boolean | null;
            /** Theme */
            theme?: ("system" | "light" | "dark") | null;
            /** Units */
            units?: ("mi" | "km") | null;
            /** Isfirstdrivecommute */
            isFirstDriveCommute?: boolean | null;
            /** Isonboarded */
            isOnboarded?: boolean | null;
        };
        /** VerifyRequest */
        VerifyRequest: {
            /**
             * Email
             * Format: email
             */
            email: string;
            /** Devicename */
            deviceName?: string | null;
            /** Code */
            code: string;
        };
        /** VersionedThread */
        VersionedThread: {
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Orgid
             * Format: uuid
             */
            orgId: string;
            /** Memberids */
            memberIds: string[];
            /** Title */
            title: string;
            /** Lastmessageat */
            lastMessageAt: string | null;
            /** Version */
            version: number;
        };
        /** Visit */
        Visit: {
            /**
             * Travelsec
             * @default 0
             */
            travelSec: number;
            /**
             * Onsitesec
             * @default 0
             */
            onSiteSec: number;
            /**
             * Docsec
             * @default 0
             */
            docSec: number;
            /**
             * Phasestartedat
             * @default null
             */
            phaseStartedAt: string | null;
            /**
             * Distancemeters
             * @default 0
             */
            distanceMeters: number;
            /**
             * Arrivedat
             * @default null
             */
            arrivedAt: string | null;
            /**
             * Departedat
             * @default null
             */
            departedAt: string | null;
            /**
             * Timezone
             * @default null
             */
            timeZone: string | null;
            /**
             * Notseenreason
             * @default null
             */
            notSeenReason: string | null;
            /**
             * Startedat
             * @default null
             */
            startedAt: string | null;
            /**
             * Date
             * @default null
             */
            date: string | null;
            /**
             * Hastravel
             * @default true
             */
            hasTravel: boolean;
            /**
             * Reviewreasons
             * @default []
             */
            reviewReasons: ("gap" | "mocked" | "approximate" | "no_location")[];
            /**
             * Manualmiles
             * @default null
             */
            manualMiles: number | null;
            /**
             * Manualreason
             * @default null
             */
            manualReason: string | null;
            /**
             * Timecorrections
             * @default []
             */
            timeCorrections: components["schemas"]["TimeCorrection"][];
            /**
             * Id
             * Format: uuid
             */
            id: string;
            /**
             * Updatedat
             * Format: date-time
             */
            updatedAt: string;
            /**
             * Appointmentid
             * Format: uuid
             */
            appointmentId: string;
            /**
             * Clinicianid
             * Format: uuid
             */
            clinicianId: string;
            /**
             * Phase
             * @enum {string}
             */
            phase: "traveling" | "on_site" | "documenting" | "done";
            /**
             * Earlierattempts
             * @default []
             */
            earlierAttempts: components["schemas"]["VisitAttempt"][];
            /**
             * Isnoteskipped
             * @default false
             */
            isNoteSkipped: boolean;
        };
        /**
         * VisitAttempt
         * @description The times and distance of one attempt to see the patient.
         */
        VisitAttempt: {
            /**
             * Travelsec
             * @default 0
             */
            travelSec: number;
            /**
             * Onsitesec
             * @default 0
             */
            onSiteSec: number;
            /**
             * Docsec
             * @default 0
             */
            docSec: number;
            /**
             * Phasestartedat
             * @default null
             */
            phaseStartedAt: string | null;
            /**
             * Distancemeters
             * @default 0
             */
            distanceMeters: number;
            /**
             * Arrivedat
             * @default null
             */
            arrivedAt: string | null;
            /**
             * Departedat
             * @default null
             */
            departedAt: string | null;
            /**
             * Timezone
             * @default null
             */
            timeZone: string | null;
            /**
             * Notseenreason
             * @default null
             */
            notSeenReason: string | null;
            /**
             * Startedat
             * @default null
             */
            startedAt: string | null;
            /**
             * Date
             * @default null
             */
            date: string | null;
            /**
             * Hastravel
             * @default true
             */
            hasTravel: boolean;
            /**
             * Reviewreasons
             * @default []
             */
            reviewReasons: ("gap" | "mocked" | "approximate" | "no_location")[];
            /**
             * Manualmiles
             * @default null
             */
            manualMiles: number | null;
            /**
             * Manualreason
             * @default null
             */
            manualReason: string | null;
            /**
             * Timecorrections
             * @default []
             */
            timeCorrections: components["schemas"]["TimeCorrection"][];
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    download_export: {
        parameters: {
            query: {
                token: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/zip": unknown;
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_export_ticket: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ExportTicket"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    preview_deletion: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeletionPreview"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    delete_account: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DeletionRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    reassign_appointments: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Reassignment"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ReassignmentResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_audit_entries: {
        parameters: {
            query?: {
                before?: number | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuditPage"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    export_audit_entries: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AuditExportRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuditPage"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    request_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verify_code: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    verify_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordSignInRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SignInResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    set_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserProfile"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_password: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserProfile"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    renew_token: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RenewedToken"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    sign_out: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_devices: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeviceList"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revoke_device: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                deviceId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    search_icd_codes: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeSearchRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["CodeSearchResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    download_document_file: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                document_id: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": unknown;
                    "application/octet-stream": unknown;
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    upload_document_file: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                document_id: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    draft_note: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["DraftRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DraftResponse"];
                };
            };
            /** @description Accepted */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DraftPendingResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    geocode_address: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GeocodeRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GeocodedPin"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_health: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_readiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["HealthResponse"];
                };
            };
            /** @description Service Unavailable */
            503: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    preview_patient_import: {
        parameters: {
            query?: {
                /** @description Each column's field, separated by commas; empty for a column to leave out. */
                fields?: string | null;
                dateOrder?: ("month_first" | "day_first") | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportPreview"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    import_patients: {
        parameters: {
            query?: {
                isShared?: boolean;
                /** @description Each column's field, separated by commas; empty for a column to leave out. */
                fields?: string | null;
                dateOrder?: ("month_first" | "day_first") | null;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": {
                    /** Format: binary */
                    file: string;
                };
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ImportResult"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_invite_page: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_invites: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InviteList"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_invite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["InviteDetails"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    accept_invite: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InviteAccept"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserProfile"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    revoke_invite: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                inviteId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_thread: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ThreadCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VersionedThread"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    create_organization: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrganizationCreate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrganizationRecord"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_organization: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["OrganizationUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OrganizationRecord"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    leave_organization: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserProfile"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    remove_member: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    change_member_role: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                userId: string;
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["MemberUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    list_quarantine: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QuarantineList"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    accept_quarantined_item: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                itemId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    discard_quarantined_item: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                itemId: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    plan_legs: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RouteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RoutePlan"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    optimize_day: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RouteRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["OptimizedRoutes"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_subscription: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Subscription"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    push_outbox: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PushRequest"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PushResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    pull_records: {
        parameters: {
            query?: {
                since?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PullResponse"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    get_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserProfile"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
    update_profile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["UserUpdate"];
            };
        };
        responses: {
            /** @description Successful Response */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UserProfile"];
                };
            };
            /** @description Client Error */
            "4XX": {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ErrorResponse"];
                };
            };
        };
    };
}
