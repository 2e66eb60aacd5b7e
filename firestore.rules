rules_version = '2';

// Only the owner reads. Each write names the fields that the owner may touch; every other field is
// the server's, whose Admin SDK passes these rules by. No write looks up more than one document,
// so a batch of 20 stays within the limit on look-ups.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    function stored() {
      return resource == null ? {} : resource.data;
    }

    // Covers adding, changing and removing a field, on create as well as on update.
    function touchesOnly(fields) {
      return request.resource.data.diff(stored()).affectedKeys().hasOnly(fields);
    }

    function isText(value, longest) {
      return value is string && value.size() <= longest;
    }

    function isCount(value) {
      return value is int && value >= 0;
    }

    function isBetween(value, lowest, highest) {
      return value is int && value >= lowest && value <= highest;
    }

    function isDay(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    function skillIds() {
      return [
        'number-operations', 'expressions', 'real-numbers', 'two-step-equations',
        'multi-step-equations', 'formulas-proportions', 'linear-inequalities',
        'compound-inequalities', 'functions', 'slope', 'graphing-lines', 'writing-lines',
        'systems-substitution', 'systems-elimination', 'inequality-systems', 'exponent-rules',
        'polynomial-operations', 'factoring', 'solving-quadratics', 'quadratic-graphs',
        'linear-word-problems', 'exponential-models', 'data-problems'
      ];
    }

    // A device that finds its own marker erases itself.
    match /deletions/{uid} {
      allow get: if isOwner(uid);
    }

    match /learners/{uid} {
      // Fails once the Learner is deleted, and with it every write below.
      function resetCount() {
        return get(/databases/$(database)/documents/learners/$(uid)).data.resetCount;
      }

      // Refuses a device that has not heard of the last reset.
      function isCurrent(data) {
        return data.learnerId == uid && data.resetCount is int && data.resetCount == resetCount();
      }

      function isGoneOrReset() {
        return resource == null || resource.data.resetCount < resetCount();
      }

      function isExam(exam) {
        return exam is map && exam.keys().hasOnly(['date', 'chapterIds'])
          && isDay(exam.date)
          && exam.chapterIds is list && isBetween(exam.chapterIds.size(), 1, 7)
          && exam.chapterIds.hasOnly([1, 2, 3, 4, 5, 6, 7]);
      }

      function isLearner(data) {
        return data.id == uid && data.authUid == uid && data.formatVersion == 1
          && (data.gradeLevel == null || isBetween(data.gradeLevel, 7, 12))
          && isBetween(data.startChapter, 1, 7)
          && isText(data.timezone, 64)
          && (data.exam == null || isExam(data.exam))
          && (data.get('reportDueAt', null) == null || isCount(data.reportDueAt))
          && isCount(data.resetCount)
          && data.syncedAt == request.time;
      }

      function editable() {
        return ['gradeLevel', 'startChapter', 'timezone', 'exam', 'reportDueAt', 'syncedAt'];
      }

      function isFirstWrite(data) {
        return !('createdAt' in stored())
          && touchesOnly(editable().concat(['id', 'authUid', 'createdAt', 'formatVersion', 'resetCount']))
          && data.createdAt == request.time && data.resetCount == 0;
      }

      function isReset(data) {
        return touchesOnly(editable().concat(['resetCount', 'resetAt']))
          && data.resetCount == stored().resetCount + 1 && data.resetAt == request.time;
      }

      function keepsReportDue(data) {
        return stored().get('reportDueAt', null) == null || data.reportDueAt <= stored().reportDueAt;
      }

      allow get: if isOwner(uid);
      allow create, update: if isOwner(uid)
        && isLearner(request.resource.data) && keepsReportDue(request.resource.data)
        && (touchesOnly(editable()) || isFirstWrite(request.resource.data) || isReset(request.resource.data))
        && !exists(/databases/$(database)/documents/deletions/$(uid));

      match /attempts/{id} {
        function isAttempt(data) {
          return data.keys().hasOnly([
              'id', 'learnerId', 'questionId', 'skillId', 'mode', 'answer', 'correct', 'hintsUsed',
              'usedSteps', 'ms', 'at', 'day', 'order', 'resetCount', 'syncedAt', 'reviewOf',
              'setId', 'testKind', 'timedSeconds', 'placedSkillIds', 'mistakeId'
            ])
            && data.id == id && isText(id, 120)
            && isText(data.questionId, 120)
            && data.skillId in skillIds()
            && data.mode in ['placement', 'drill', 'timed', 'review', 'test', 'lessonCheck']
            && isText(data.answer, 500)
            && data.correct is bool && data.usedSteps is bool && isBetween(data.hintsUsed, 0, 2)
            && isCount(data.ms) && isCount(data.at) && isCount(data.order) && isDay(data.day)
            && data.syncedAt == request.time
            && isText(data.get('reviewOf', ''), 120)
            && isText(data.get('setId', ''), 120)
            && isText(data.get('mistakeId', ''), 120)
            && data.get('testKind', 'exam') in ['sample', 'chapter', 'exam']
            && isCount(data.get('timedSeconds', 0))
            && isSkillList(data.get('placedSkillIds', []));
        }

        function isSkillList(ids) {
          return ids is list && ids.size() <= 23 && ids.hasOnly(skillIds());
        }

        allow read: if isOwner(uid);
        // An upload may be repeated, but an attempt never changes.
        allow create, update: if isOwner(uid) && (resource == null || touchesOnly(['syncedAt']))
          && isAttempt(request.resource.data) && isCurrent(request.resource.data);
        allow delete: if isOwner(uid) && isGoneOrReset();
      }

      match /skillProgress/{skillId} {
        function isSkillProgress(data) {
          return touchesOnly([
              'learnerId', 'skillId', 'mastery', 'state', 'lessonDone', 'attempts', 'correct',
              'lastPracticedAt', 'resetCount'
            ])
            && data.skillId == skillId && skillId in skillIds()
            && isBetween(data.mastery, 0, 100)
            && data.state in ['locked', 'new', 'learning', 'mastered', 'placed']
            && data.lessonDone is bool
            && isCount(data.attempts) && isBetween(data.correct, 0, data.attempts)
            && (data.lastPracticedAt == null || isCount(data.lastPracticedAt));
        }

        allow read: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && isSkillProgress(request.resource.data) && isCurrent(request.resource.data);
        allow delete: if isOwner(uid) && isGoneOrReset();
      }

      match /reviewItems/{questionId} {
        function isReviewItem(data) {
          return touchesOnly([
              'learnerId', 'questionId', 'dueAt', 'intervalDays', 'ease', 'lapses', 'resetCount'
            ])
            && data.questionId == questionId && isText(questionId, 120)
            && isCount(data.dueAt) && isCount(data.intervalDays) && isCount(data.lapses)
            && data.ease is number && data.ease >= 1.3 && data.ease <= 2.5;
        }

        allow read, delete: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && isReviewItem(request.resource.data) && isCurrent(request.resource.data);
      }

      // `tutorAsks` is the server's.
      match /dailyUsage/{date} {
        function isUsage(data) {
          return touchesOnly(['learnerId', 'date', 'practiceCount'])
            && data.learnerId == uid && data.date == date && isDay(date)
            && isBetween(data.practiceCount, stored().get('practiceCount', 0), 1000000);
        }

        allow read: if isOwner(uid);
        allow create, update: if isOwner(uid) && isUsage(request.resource.data)
          && exists(/databases/$(database)/documents/learners/$(uid));
      }

      // `freezesAvailable` and `freezeUsedDates` are the server's.
      match /streak/{id} {
        function isStreak(data) {
          return touchesOnly(['learnerId', 'current', 'best', 'lastActiveDate', 'resetCount'])
            && id == 'current'
            && isCount(data.best) && isBetween(data.current, 0, data.best)
            && (data.lastActiveDate == null || isDay(data.lastActiveDate));
        }

        allow read: if isOwner(uid);
        allow create, update: if isOwner(uid)
          && isStreak(request.resource.data) && isCurrent(request.resource.data);
      }

      match /{writtenByServer}/{id} {
        allow read: if isOwner(uid)
          && writtenByServer in ['tutorThreads', 'weeklyReports', 'entitlement'];
      }
    }
  }
}
