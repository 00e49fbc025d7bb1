rules_version = '2';

// A client writes only documents that it owns, and only the listed fields. Whatever has no rule here is the server's.
service cloud.firestore {
  match /databases/{database}/documents {
    function pathOf(name, id) {
      return /databases/$(database)/documents/$(name)/$(id);
    }
    function stored(name, id) {
      return get(pathOf(name, id)).data;
    }
    function me() {
      return request.auth.uid;
    }
    // A token outlives its disabled account by up to an hour, so every rule asks the user document.
    function isActive() {
      return request.auth != null && stored('users', me()).deletionRequestedAt == null;
    }
    function hasRole(role) {
      return isActive() && role in stored('users', me()).roles;
    }
    function isMe(userId) {
      return request.auth != null && userId == me() && isActive();
    }
    function isHostOf(accommodationId) {
      return isMe(stored('accommodations', accommodationId).hostId);
    }
    function worksAt(place) {
      return isActive()
        && (me() in [place.dedicatedManagerId, place.backupManagerId] || me() in stored('schedules', place.id).managerIds);
    }
    function isPartyTo(document) {
      return isMe(document.hostId) || isMe(document.managerId);
    }
    // For the access info and the manual: a manager reads nothing that was written after her work there.
    function mayEnter(accommodationId) {
      let changedAt = resource == null ? 0 : resource.data.changedAt.toMillis();
      return isActive() && changedAt <= stored('schedules', accommodationId).access.readers[me()];
    }

    function incoming() {
      return request.resource.data;
    }
    function hasExactly(id, fields) {
      return incoming().id == id && incoming().keys().toSet() == fields.concat(['id']).toSet();
    }
    function changesOnly(fields) {
      return incoming().diff(resource.data).affectedKeys().hasOnly(fields);
    }
    function isText(value, min, max) {
      return value is string && value.size() >= min && value.size() <= max;
    }
    function isCount(value, max) {
      return value is int && value >= 0 && value <= max;
    }
    function isFee(value) {
      return isCount(value, 1000000);
    }
    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9-]{1,64}');
    }
    function isDay(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }
    // A day in Seoul ends at 15:00 UTC.
    function hasNotPassed(day, at) {
      return at < timestamp.date(int(day[0:4]), int(day[5:7]), int(day[8:10])).toMillis() + 15 * 3600000;
    }

    function isWindow(start, end) {
      return start < end && (start + end).matches('(([01][0-9]|2[0-3]):[0-5][0-9]){2}') && start.size() == 5;
    }

    function isIdList(value, max) {
      return value is list && value.size() <= max
        && (value.size() == 0
          || (value.join(',').matches('[A-Za-z0-9-]{1,64}(,[A-Za-z0-9-]{1,64})*') && value.join(',').split(',') == value));
    }

    match /release/current {
      allow get;
    }

    match /users/{userId} {
      allow get: if request.auth != null && userId == me() && (resource == null || resource.data.deletionRequestedAt == null);
      allow update: if isMe(userId)
        && changesOnly(['displayName', 'language', 'notify', 'daysOff'])
        && isText(incoming().displayName, 1, 40)
        && incoming().language in ['en', 'ko']
        && incoming().notify.size() == 4
        && incoming().notify.day_before is bool && incoming().notify.day_of is bool && incoming().notify.other is bool && incoming().notify.chat is bool
        && incoming().daysOff is list && incoming().daysOff.size() <= 7
        && incoming().daysOff.hasOnly([0, 1, 2, 3, 4, 5, 6]);
    }

    match /managerProfiles/{userId} {
      allow get: if isMe(userId);
      allow read: if hasRole('host') && resource.data.hidden == false;
      allow update: if isMe(userId)
        && changesOnly(['name', 'nameKey', 'bio', 'areas', 'photoId', 'portfolioIds'])
        && isText(incoming().name, 1, 40) && isText(incoming().nameKey, 1, 80) && isText(incoming().bio, 0, 1000)
        && isIdList(incoming().areas, 10) && incoming().areas.size() > 0
        && (incoming().photoId == null || isId(incoming().photoId))
        && isIdList(incoming().portfolioIds, 12);
    }

    match /settlementAccounts/{userId} {
      allow get: if isMe(userId);
    }

    match /accommodations/{accommodationId} {
      function hostFields() {
        return ['name', 'region', 'feeAmount', 'dedicatedManagerId', 'backupManagerId', 'archived',
          'windowStart', 'windowEnd', 'keptIds', 'saveId'];
      }
      function isValidPlace(place) {
        return isText(place.name, 1, 60) && isId(place.region) && isFee(place.feeAmount) && place.archived is bool
          && isWindow(place.get('windowStart', '11:00'), place.get('windowEnd', '15:00'))
          && isIdList(place.get('keptIds', []), 2)
          && (place.get('saveId', null) == null || isText(place.saveId, 1, 129))
          && (place.dedicatedManagerId == null || isId(place.dedicatedManagerId))
          && (place.backupManagerId == null || isId(place.backupManagerId));
      }
      function mayReadLists() {
        return isHostOf(accommodationId) || worksAt(stored('accommodations', accommodationId));
      }

      allow read: if isMe(resource.data.hostId);
      allow get: if worksAt(resource.data);
      allow create: if hasRole('host') && incoming().hostId == me() && isId(accommodationId) && isValidPlace(incoming())
        && incoming().id == accommodationId
        && incoming().keys().hasOnly(hostFields().concat(['id', 'hostId', 'syncStatus', 'syncError', 'lastSyncAt']))
        && incoming().syncStatus == 'none' && incoming().syncError == null && incoming().lastSyncAt == null;
      allow update: if isMe(resource.data.hostId) && changesOnly(hostFields()) && isValidPlace(incoming());

      match /checklist/{itemId} {
        allow read: if mayReadLists();
        allow delete: if isHostOf(accommodationId);
        allow create, update: if isHostOf(accommodationId) && isId(itemId) && hasExactly(itemId, ['zone', 'label', 'order'])
          && isText(incoming().zone, 1, 40) && isText(incoming().label, 1, 120) && isCount(incoming().order, 199);
      }

      match /supplies/{itemId} {
        allow read: if mayReadLists();
        allow delete: if isHostOf(accommodationId);
        allow create, update: if isHostOf(accommodationId) && isId(itemId) && hasExactly(itemId, ['name', 'minQty', 'order'])
          && isText(incoming().name, 1, 60) && isCount(incoming().minQty, 999) && isCount(incoming().order, 99);
      }
    }

    // A link is fetched before it is saved, so the host changes these through the server.
    match /feeds/{accommodationId} {
      allow get: if isHostOf(accommodationId);
    }

    match /syncRounds/last {
      allow get: if hasRole('host');
    }

    match /accessInfo/{accommodationId} {
      allow get: if isHostOf(accommodationId) || mayEnter(accommodationId);
      allow create, update: if isHostOf(accommodationId) && hasExactly(accommodationId, ['address', 'doorCode', 'instructions', 'changedAt'])
        && isText(incoming().address, 0, 200) && isText(incoming().doorCode, 0, 40) && isText(incoming().instructions, 0, 2000)
        && incoming().changedAt == request.time;
    }

    match /manuals/{accommodationId} {
      allow get: if isHostOf(accommodationId) || mayEnter(accommodationId);
      allow create, update: if isHostOf(accommodationId) && hasExactly(accommodationId, ['text', 'marks', 'changedAt'])
        && isText(incoming().marks, 0, 100000) && incoming().marks.matches('[0-9:,]*')
        && incoming().changedAt == request.time && isText(incoming().text, 0, 20000);
    }

    match /bookings/{bookingId} {
      allow read: if isMe(resource.data.hostId);
    }

    match /schedules/{accommodationId} {
      allow get: if isHostOf(accommodationId);
    }

    // A question's id starts with its accommodation's. The host answers no by deleting it.
    match /questions/{questionId} {
      allow read: if isMe(resource.data.hostId);
      allow delete: if isHostOf(questionId.split('_')[0]);
    }

    match /relations/{relationId} {
      allow read: if isPartyTo(resource.data);
    }

    match /cleanings/{cleaningId} {
      allow read: if isPartyTo(resource.data) || isMe(resource.data.secondId) || isMe(resource.data.expectedId);
    }

    match /offeredRuns/{offerId} {
      allow get: if resource == null ? hasRole('manager') : isPartyTo(resource.data);
    }

    match /runs/{cleaningId} {
      allow get: if isPartyTo(stored('cleanings', cleaningId));
    }

    // Of the outbox, only notices about a cleaning can be read.
    match /outbox/{entryId} {
      allow read: if isActive() && me() in resource.data.people && resource.data.subject.cleaning.id != null;
    }

    match /inbox/{rowId} {
      allow read: if isMe(resource.data.userId);
      allow update: if isMe(resource.data.userId) && changesOnly(['openedAt'])
        && resource.data.openedAt == null && isCount(incoming().openedAt, 9999999999999);
    }

    match /threads/{threadId} {
      function isMember() {
        return isActive() && me() in stored('threads', threadId).memberIds;
      }

      allow read: if isActive() && me() in resource.data.memberIds;

      match /messages/{messageId} {
        function isWithin(span) {
          return (span.from == 0 || resource.data.sentAt >= timestamp.value(span.from))
            && (span.to == null || resource.data.sentAt < timestamp.value(span.to));
        }

        // The host reads the whole thread, and a manager what was written while she was a member.
        function wasThere(thread) {
          return me() == thread.memberIds[0] || isWithin(thread.spans[me()][0])
            || isWithin(thread.spans[me()][1]) || isWithin(thread.spans[me()][2]);
        }

        allow read: if isMember() && wasThere(stored('threads', threadId));
        allow get: if isMember() && resource == null;
        allow create: if isMember() && incoming().id == messageId
          && incoming().keys().hasOnly(['id', 'senderId', 'senderName', 'text', 'photoId', 'sentAt', 'writtenAt'])
          && incoming().get('writtenAt', 0) is int
          && incoming().senderId == me() && incoming().senderName == stored('users', me()).displayName
          && incoming().sentAt == request.time
          && ((isText(incoming().text, 1, 2000) && incoming().photoId == null) || (incoming().text == null && isId(incoming().photoId)));
      }
    }

    match /readMarks/{markId} {
      allow get: if isActive() && markId.split('_')[markId.split('_').size() - 1] == me();
      allow list: if isMe(resource.data.userId);
      allow create, update: if isMe(incoming().userId) && markId == incoming().threadId + '_' + me()
        && me() in stored('threads', incoming().threadId).memberIds
        && hasExactly(markId, ['userId', 'threadId', 'readAt', 'openUntil'])
        && incoming().readAt is int && incoming().openUntil is int;
    }

    match /outsideCleanings/{id} {
      function isValidOutside() {
        return incoming().keys().hasOnly(['id', 'managerId', 'date', 'placeText', 'fee', 'cleaningId'])
          && incoming().id == id && incoming().managerId == me() && isId(incoming().get('cleaningId', 'none'))
          && isDay(incoming().date) && isText(incoming().placeText, 1, 100) && isFee(incoming().fee);
      }

      allow get: if resource == null && hasRole('manager');
      allow read, delete: if isMe(resource.data.managerId);
      allow create: if hasRole('manager') && isValidOutside();
      allow update: if isMe(resource.data.managerId) && isValidOutside();
    }

    match /jobPostings/{postingId} {
      allow read: if hasRole('manager') || isMe(resource.data.hostId);
      allow create: if hasRole('host') && isId(postingId)
        && hasExactly(postingId, ['hostId', 'region', 'startDate', 'endDate', 'fee', 'description', 'status', 'createdAt'])
        && incoming().hostId == me() && incoming().status == 'open' && incoming().createdAt is int
        && isId(incoming().region) && isFee(incoming().fee) && isText(incoming().description, 1, 2000)
        && isDay(incoming().startDate) && isDay(incoming().endDate) && incoming().startDate <= incoming().endDate
        && hasNotPassed(incoming().endDate, incoming().createdAt);
      allow update: if isMe(resource.data.hostId) && changesOnly(['status'])
        && resource.data.status == 'open' && incoming().status in ['open', 'closed'];
    }

    match /applications/{applicationId} {
      function isOpenToMe(posting) {
        return posting.status == 'open' && posting.hostId == incoming().hostId && posting.hostId != me()
          && hasNotPassed(posting.endDate, incoming().createdAt);
      }

      allow get: if isMe(applicationId.split('_')[1]);
      allow read: if isPartyTo(resource.data);
      allow create: if hasRole('manager') && applicationId == incoming().postingId + '_' + me()
        && hasExactly(applicationId, ['postingId', 'hostId', 'managerId', 'status', 'message', 'createdAt'])
        && incoming().managerId == me() && incoming().status == 'pending' && incoming().createdAt is int
        && isText(incoming().message, 0, 500) && isOpenToMe(stored('jobPostings', incoming().postingId));
    }
  }
}
