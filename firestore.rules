rules_version = '2';

// A phone writes only its own user's new notes and goal trials. Everything else goes through the functions. So do edits,
// which must add to the record's history. Whatever is not named here, such as the sign-in settings, is closed.
service cloud.firestore {
  match /databases/{database}/documents {
    match /agencies/{agencyId} {
      function stored(collection, id) {
        return get(/databases/$(database)/documents/agencies/$(agencyId)/$(collection)/$(id)).data;
      }

      function signedIn() {
        return request.auth != null
          && request.auth.token.agencyId == agencyId
          && request.auth.token.role in ['caregiver', 'supervisor'];
      }

      // A token lives for an hour, so the caller's document decides: demotion and removal act at once.
      function me() {
        return stored('users', request.auth.uid);
      }

      // A sign-in lapses after 33 days, as in domain/records/renewal.js. A token from 1.0.0 counts from the agency's upgrade.
      function signInHolds() {
        let now = request.time.toMillis();

        return now < request.auth.token.get('signedInAt', me().get('assumedSignInAt', now)) + 33 * 86400000;
      }

      // When an account changes hands, its earlier sign-ins end, because one of them may be another person's.
      function signInWasEnded(user) {
        return request.auth.token.get('signedInAt', 0) < user.get('sessionsEndedAt', 0);
      }

      function member() {
        return signedIn() && me().active == true && signInHolds() && !signInWasEnded(me());
      }

      function supervises() {
        return request.auth.token.role == 'supervisor' && me().role == 'supervisor';
      }

      function serves(clientId) {
        return member() && (supervises() || clientId in me().clientIds);
      }

      function isText(value, most) {
        return value is string && value.size() <= most;
      }

      function isInstant(value) {
        return value is int && value >= 0 && value <= 7258118400000;
      }

      // A record from the future, or for an archived client, is denied here so that pushChanges stores it with its flag.
      function isPast(value) {
        return isInstant(value) && value <= request.time.toMillis() + 300000;
      }

      // The rules know no time zones, so this asks only that the instant falls on that day somewhere on Earth.
      function isDayOf(day, instant) {
        let parts = day.split('-');
        let sinceMidnightUtc = instant - timestamp.date(int(parts[0]), int(parts[1]), int(parts[2])).toMillis();

        return day.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}')
          && sinceMidnightUtc >= -14 * 3600000
          && sinceMidnightUtc < 36 * 3600000;
      }

      function ownCreate(id, data, fields) {
        return serves(data.clientId)
          && data.userId == request.auth.uid
          && data.receivedAt == request.time
          && isInstant(data.updatedAt)
          && data.deleted is bool
          && data.rev.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,99}')
          && data.keys().hasOnly(fields.concat([
            'id', 'agencyId', 'clientId', 'userId', 'authorName', 'day', 'createdAt', 'updatedAt', 'receivedAt', 'deleted', 'rev'
          ]))
          && data.id == id
          && id.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,99}')
          && data.agencyId == agencyId
          && data.authorName == me().displayName
          && isPast(data.createdAt)
          && stored('clients', data.clientId).archived == false;
      }

      function isNote(data) {
        return isText(data.text, 10000)
          && data.text.size() > 0
          && (data.get('category', null) == null || isText(data.category, 200));
      }

      allow get: if member();

      // A deactivated worker still reads her own document, which is how her phone learns of it. So does a lapsed sign-in.
      match /users/{id} {
        allow get: if signedIn() && id == request.auth.uid && !signInWasEnded(resource.data);
      }

      // Each list repeats a setting of the rows in domain/*/entities.js. tests/rules/rows.test.js compares them.
      match /{collection}/{id} {
        // readers: 'members'
        allow read: if collection in ['programs'] && member();

        // readers: 'assignees'
        allow read: if collection in [
            'clients', 'locations', 'medOrders', 'goals', 'holds', 'visitSummaries', 'medAdmins', 'omissions',
            'notes', 'incidents', 'readings', 'seriousEvents', 'goalTrials', 'waiverNotes', 'addenda',
            'authorizations', 'careTasks', 'shiftPlans', 'taskResults', 'supplyEntries', 'attendances'
          ] && serves(resource.data.clientId);

        // readers: 'supervisors', and the audit trail, pay periods, billing files and settlements, which no phone keeps
        allow read: if collection in [
            'users', 'visits', 'timeRequests', 'shiftReplies', 'timeEntries', 'abuseReports',
            'signatures', 'goalCounts', 'conflicts', 'alerts', 'decisions', 'payStatements', 'payPeriods', 'audit',
            'billingFiles', 'billingSettlements', 'totals'
          ] && member() && supervises();

        // ownField: 'userId'
        allow read: if collection in [
            'visits', 'timeRequests', 'shiftReplies', 'timeEntries', 'abuseReports', 'decisions', 'payStatements'
          ] && member() && resource.data.userId == request.auth.uid;

        // ownField: 'workerId'
        allow read: if collection in ['signatures'] && member() && resource.data.workerId == request.auth.uid;

        // ownField: 'userIds'
        allow read: if collection in ['conflicts'] && member() && request.auth.uid in resource.data.userIds;
      }

      match /notes/{id} {
        allow create: if ownCreate(id, request.resource.data, ['text', 'category'])
          && isNote(request.resource.data)
          && isDayOf(request.resource.data.day, request.resource.data.createdAt);
      }

      match /goalTrials/{id} {
        allow create: if ownCreate(id, request.resource.data, ['goalId', 'result', 'at'])
          && request.resource.data.result in ['success', 'fail', 'prompted']
          && isPast(request.resource.data.at)
          && isDayOf(request.resource.data.day, request.resource.data.at)
          && stored('goals', request.resource.data.goalId).clientId == request.resource.data.clientId;
      }
    }
  }
}
